import { memo } from 'react';
import { useReviewCount } from '../../hooks/useReviewCount';
import { openReview } from '../../navigation/destinations';
import { IconTile } from '../ui/Tile';
import { Banner } from '../ui/Banner';
import { Touchable } from '../ui/Touchable';

const Waiting = memo(function Waiting({ count }) {
  if (count === 0) return null;
  return (
    <Touchable onPress={openReview}>
      <Banner
        title={`${count} waiting for your review`}
        text="Start with the longest waiting"
        trailing={<IconTile round icon="arrow-right" tone="ink" fill="veil" />}
      />
    </Touchable>
  );
});

export const ReviewBanner = () => <Waiting count={useReviewCount()} />;
