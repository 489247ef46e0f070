import { useSettled } from '../../hooks/useSettled';
import { Button } from '../ui/Button';
import { Footer } from '../ui/Screen';

/** One button in the place of Approve, deaf to a tap that was meant for Approve. */
export function GuardedFooter({ subject, ...button }) {
  return (
    <Footer>
      <Button resting={!useSettled(subject)} {...button} />
    </Footer>
  );
}
