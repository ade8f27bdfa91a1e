import { ChoiceGroup } from '@/components/checkout/ChoiceGroup';
import { describeCard } from '@/components/orders/describe';
import { CheckRow } from '@/components/ui/CheckRow';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { t } from '@/constants/translations';
import { cardExpired } from '@/domain/cards';
import { NEW_CARD, type CardSelection, type PayingCard } from '@/domain/checkout/cardChoice';
import type { CardEntry } from '@/hooks/useCardEntry';
import { useAppSelector } from '@/hooks/useStore';
import { selectCards } from '@/store/cards';
import { describeExpiry } from './describeExpiry';
import { EnterCardButton } from './EnterCardButton';

interface Props {
  selection: CardSelection;
  /** The card that the selection comes to. Without one, a new card is what is offered. */
  card?: PayingCard;
  now: number;
  entry: CardEntry;
  onChange: (selection: CardSelection) => void;
}

export function CardChoices({ selection, card, now, entry, onChange }: Props) {
  const cards = useAppSelector(selectCards);
  const savedId = card && 'id' in card ? card.id : undefined;
  const { entered } = selection;
  return (
    <>
      <ChoiceGroup title={t('checkout.payment.chooseCard')}>
        {cards.map((saved) => (
          <ChoiceRow
            key={saved.id}
            icon="card"
            title={describeCard(saved)}
            detail={describeExpiry(saved, now)}
            selected={saved.id === savedId}
            disabled={cardExpired(saved, now)}
            onPress={() => onChange({ ...selection, cardId: saved.id })}
          />
        ))}
        <ChoiceRow
          icon="add-circle-outline"
          title={t('checkout.card.new')}
          detail={entered ? describeCard(entered) : t('checkout.card.newHint')}
          selected={!savedId}
          onPress={() => onChange({ ...selection, cardId: NEW_CARD })}
        />
      </ChoiceGroup>
      {!savedId && (
        <CheckRow
          title={t('checkout.card.save')}
          detail={t('checkout.card.saveHint')}
          checked={selection.save}
          onChange={(save) => onChange({ ...selection, save })}
        />
      )}
      {!savedId && entered && (
        <EnterCardButton title={t('checkout.card.enterAnother')} variant="secondary" entry={entry} />
      )}
    </>
  );
}
