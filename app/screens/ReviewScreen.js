import { ReviewStep } from '../components/review/ReviewStep';
import { RunSummary } from '../components/review/RunSummary';
import { PendingScreen } from '../components/ui/PendingScreen';
import { useReviewRun } from '../hooks/useReviewRun';

export function ReviewScreen() {
  const { submissions, index, decisions, decide, restart, query } = useReviewRun();

  if (!submissions) return <PendingScreen title="Review" query={query} />;
  if (index < 0) return <RunSummary decisions={decisions} onRestart={restart} />;
  return (
    <ReviewStep
      submission={submissions[index]}
      index={index}
      total={submissions.length}
      onDecide={(decision) => decide(submissions[index].id, decision)}
    />
  );
}
