import { orderPaper, requestForOrder, type PaperOrder } from '@divit/domain/papers/catalogue';
import { Refusal } from '@divit/domain/validation/refusal';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { GoneScreen } from '../../components/GoneScreen';
import { Column } from '../../components/Layout';
import { Screen } from '../../components/Screen';
import { Awaiting, EmptyCard } from '../../components/States';
import { goBack } from '../../lib/goBack';
import { commonStrings } from '../../lib/i18n/commonStrings';
import { useLanguage, useStrings } from '../../lib/i18n/useStrings';
import { PaperActions } from './PaperActions';
import { PaperPreview } from './PaperPreview';
import { PaperSwitches } from './PaperSwitches';
import { paperStrings } from './strings';
import { usePaper } from './usePaper';

/** The statuses with which a form itself says no. Trying again would change nothing. */
const FORM_REFUSALS = [400, 404, 409, 413];

function OrderedPaper({ opened }: { opened: PaperOrder }) {
  const t = useStrings(paperStrings);
  const common = useStrings(commonStrings);
  const language = useLanguage();
  const [order, setOrder] = useState(opened);
  const read = usePaper(order.name, order.params);
  const { data: paper, error } = read;

  const refusal = error instanceof Refusal && FORM_REFUSALS.includes(error.status) ? error : null;
  if (refusal?.code === 'not_found') return <GoneScreen />;

  return (
    <Screen
      wide
      scroll={false}
      title={t('title')}
      subtitle={paper?.name}
      offlineText={paper && t('offline')}
      footer={paper && <PaperActions paper={paper} request={requestForOrder(order)} />}
    >
      <PaperSwitches order={order} onChange={setOrder} />
      <Column grow style={styles.aboveFooter}>
        {paper && <PaperPreview paper={paper} />}
        {refusal && (
          <EmptyCard
            icon="file-minus"
            title={t('notBuilt')}
            message={refusal.describe(language).message}
            action={{ icon: 'arrow-left', label: common('close'), onPress: goBack }}
          />
        )}
        {!paper && !refusal && <Awaiting read={read} />}
      </Column>
    </Screen>
  );
}

function orderIn(form: string | undefined, params = '{}'): PaperOrder | null {
  try {
    return orderPaper(form, JSON.parse(params));
  } catch {
    return null;
  }
}

export function PaperScreen() {
  const route = useLocalSearchParams<{ form?: string; with?: string }>();
  const order = orderIn(route.form, route.with);
  return order ? (
    <OrderedPaper key={`${route.form}${route.with}`} opened={order} />
  ) : (
    <GoneScreen />
  );
}

const styles = StyleSheet.create({ aboveFooter: { paddingBottom: 12 } });
