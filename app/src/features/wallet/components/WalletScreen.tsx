import { type ReactElement, useState } from 'react';
import { refreshQueries } from '@/shared/api';
import { EmptyState, PagedList, QueryView } from '@/shared/components/feedback';
import { TabScreen } from '@/shared/components/layout';
import { useAppNavigation } from '@/shared/navigation';
import { useTimeFormat } from '@/shared/time';
import { setMode } from '@/state/mode';
import { useTransactions } from '../hooks/useTransactions';
import { useWallet } from '../hooks/useWallet';
import { useWalletStrings } from '../strings';
import { Balances, BalancesSkeleton } from './Balances';
import { PayoutSheet } from './PayoutSheet';
import { StatementMenu } from './StatementMenu';
import { TransactionRow } from './TransactionRow';

function NoTransactions(): ReactElement {
  const t = useWalletStrings();
  const navigation = useAppNavigation();

  function findGame(): void {
    setMode('athlete');
    navigation.navigate('Tabs', { screen: 'Home' });
  }

  return (
    <EmptyState
      compact
      icon="swap-vertical"
      title={t('empty.title')}
      text={t('empty.text')}
      action={{ label: t('empty.find'), onPress: findGame }}
    />
  );
}

export function WalletScreen(): ReactElement {
  const t = useWalletStrings();
  const time = useTimeFormat();
  const wallet = useWallet();
  const transactions = useTransactions();
  const [withdrawing, setWithdrawing] = useState(false);
  // When neither could be loaded, only the list's error is shown.
  const showsBalances = wallet.data ?? transactions.data ?? wallet.isLoading;

  return (
    <TabScreen title={t('title')} trailing={<StatementMenu />} scroll={false}>
      <PagedList
        joined
        query={transactions}
        onRefresh={() => refreshQueries(['wallet', 'walletTransactions'])}
        header={
          showsBalances && (
            <QueryView query={wallet} skeleton={<BalancesSkeleton />}>
              {(data) => <Balances wallet={data} onWithdraw={() => setWithdrawing(true)} />}
            </QueryView>
          )
        }
        getSectionTitle={({ createdAt }) => time.month(createdAt)}
        renderItem={(txn) => <TransactionRow txn={txn} />}
        empty={<NoTransactions />}
      />
      {withdrawing && wallet.data && (
        <PayoutSheet wallet={wallet.data} onClose={() => setWithdrawing(false)} />
      )}
    </TabScreen>
  );
}
