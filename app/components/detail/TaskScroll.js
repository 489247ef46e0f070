import { useDeferredValue, useEffect, useRef } from 'react';
import { ScreenScroll } from '../ui/Screen';
import { PullToRefresh } from '../ui/States';
import { ActivityLog } from './ActivityLog';
import { CommentBox } from './CommentBox';

/** `children`, then the task's log and a comment box that stays in view above the keyboard. */
export function TaskScroll({ task, log, query, children }) {
  const scroll = useRef(null);
  const isTyping = useRef(false);

  // The top of a task shows first, and what is below it a moment later.
  const isRestShown = useDeferredValue(task.id, null) === task.id;

  useEffect(() => {
    scroll.current.scrollTo({ y: 0, animated: false });
    isTyping.current = false;
  }, [task.id]);

  const showCommentBox = () => isTyping.current && scroll.current.scrollToEnd({ animated: false });

  function setTyping(typing) {
    isTyping.current = typing;
    showCommentBox();
  }

  return (
    <ScreenScroll
      ref={scroll}
      onLayout={showCommentBox}
      onContentSizeChange={showCommentBox}
      refreshControl={<PullToRefresh query={query} />}>
      {children}
      {isRestShown && (
        <>
          <ActivityLog log={log} query={query} />
          <CommentBox task={task} onFocus={() => setTyping(true)} onBlur={() => setTyping(false)} />
        </>
      )}
    </ScreenScroll>
  );
}
