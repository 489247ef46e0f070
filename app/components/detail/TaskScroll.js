import { useRef } from 'react';
import { ScreenScroll } from '../ui/Screen';
import { PullToRefresh } from '../ui/States';
import { ActivityLog } from './ActivityLog';
import { CommentBox } from './CommentBox';

/** `children`, then the task's log and a comment box that stays in view above the keyboard. */
export function TaskScroll({ task, log, query, children }) {
  const scroll = useRef(null);
  const isTyping = useRef(false);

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
      <ActivityLog log={log} query={query} />
      <CommentBox task={task} onFocus={() => setTyping(true)} onBlur={() => setTyping(false)} />
    </ScreenScroll>
  );
}
