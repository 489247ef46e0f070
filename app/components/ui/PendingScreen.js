import { Screen, ScreenScroll } from './Screen';
import { Unanswered } from './States';
import { TopBar } from './TopBar';

/** A whole screen whose subject is still loading, or could not be loaded. */
export const PendingScreen = ({ title, query, children }) => (
  <Screen header={<TopBar title={title} />}>
    <ScreenScroll>
      {children}
      <Unanswered query={query} cards={3} />
    </ScreenScroll>
  </Screen>
);
