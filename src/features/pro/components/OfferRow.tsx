import type { ReactElement } from 'react';
import type { Offer } from '../../../device/billing/types';
import { Pill } from '../../../shared/components/Pill';
import { ActionRow } from '../../settings/components/ActionRow';
import { PRODUCT_NAMES, priceLine } from '../wording';

interface OfferRowProps {
  readonly offer: Offer;
  readonly isDisabled: boolean;
  readonly onBuy: () => void;
}

export function OfferRow({
  offer,
  isDisabled,
  onBuy,
}: OfferRowProps): ReactElement {
  return (
    <ActionRow title={PRODUCT_NAMES[offer.id]} subtitle={priceLine(offer)}>
      <Pill
        label={`Buy ${offer.id}`}
        look={offer.id === 'yearly' ? 'lead' : 'quiet'}
        isDisabled={isDisabled}
        onPress={onBuy}
        testID={`buy-${offer.id}`}
      />
    </ActionRow>
  );
}
