import { t, type TicketOffer, type TicketProduct } from '@halto/contract';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { List, ListRow, Text, Touchable } from '../../../components/ui';
import { dotted, formatMoney, formatValidity } from '../../../utils';
import { useStyles } from '../screens/BuyTicketScreen.styles';
import { nearestPrice } from '../utils/choice';

interface ProductListProps {
  offer: TicketOffer;
  chosen: TicketProduct;
  passengers: number | undefined;
  onChoose: (productCode: string) => void;
}

export function ProductList({
  offer,
  chosen,
  passengers,
  onChoose,
}: ProductListProps): ReactElement {
  const styles = useStyles();

  return (
    <List role="radiogroup" aria-label={t('tickets.buy.product')}>
      {offer.products.map(product => {
        const { productCode, productName, validity, groupSize } = product;
        const isChosen = product === chosen;
        const price = formatMoney(nearestPrice(product, passengers).priceCents, offer.currency);

        return (
          <Touchable
            key={productCode}
            role="radio"
            aria-checked={isChosen}
            onPress={() => onChoose(productCode)}
            style={isChosen && styles.chosenProduct}
          >
            <ListRow
              icon={isChosen ? CircleCheck : Circle}
              iconColor={isChosen ? 'primary' : 'outline'}
              title={productName}
              subtitle={dotted(
                formatValidity(validity),
                groupSize !== null && t('tickets.buy.groupSize', { most: groupSize }),
              )}
              trailing={
                <Text variant="heading" tabular>
                  {price}
                </Text>
              }
            />
          </Touchable>
        );
      })}
    </List>
  );
}
