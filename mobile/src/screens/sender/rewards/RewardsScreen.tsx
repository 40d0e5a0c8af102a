import { CENTS_PER_POINT_EARNED } from '@jabita/core/points';
import type { ReactNode } from 'react';
import { Loaded } from '../../../components/states/Loaded';
import { Pending } from '../../../components/states/Pending';
import { PullToRefresh } from '../../../components/states/PullToRefresh';
import { together } from '../../../components/states/together';
import { Page } from '../../../components/ui/Page';
import { Screen } from '../../../components/ui/Screen';
import { Text } from '../../../components/ui/Text';
import { TopBar } from '../../../components/ui/TopBar';
import { Unpadded } from '../../../components/ui/Unpadded';
import { useWording } from '../../../i18n/wording';
import { useProfileQuery } from '../../../store/account-api';
import { selectProfile } from '../../../store/profile';
import { useFriendsInfiniteQuery, useLedgerInfiniteQuery } from '../../../store/rewards-api';
import { useAppSelector } from '../../../store/store';
import { BalanceHero } from './BalanceHero';
import { FriendLine } from './FriendLine';
import { InviteCard } from './InviteCard';
import { LedgerLine } from './LedgerLine';
import { PagedSection } from './PagedSection';

export function RewardsScreen(): ReactNode {
  const { t, money } = useWording();
  const balance = { ...useProfileQuery(), currentData: useAppSelector(selectProfile) };
  const friends = useFriendsInfiniteQuery();
  const ledger = useLedgerInfiniteQuery();
  const lists = together([friends, ledger]);
  const { refetch } = together([balance, lists]);

  return (
    <Screen>
      <Loaded
        query={{ ...balance, refetch }}
        headerMeanwhile={<TopBar title={t('screens.Rewards')} />}
      >
        {(profile) => (
          <Page
            hero={<BalanceHero profile={profile} />}
            refreshControl={<PullToRefresh query={{ refetch }} />}
          >
            <InviteCard profile={profile} />
            {!lists.currentData ? (
              <Unpadded>
                <Pending query={lists} />
              </Unpadded>
            ) : (
              <>
                <PagedSection
                  title={t('rewards.friends')}
                  emptyText={t('rewards.noFriends')}
                  moreLabel={t('rewards.moreFriends')}
                  query={friends}
                  Line={FriendLine}
                />
                <PagedSection
                  title={t('rewards.ledger')}
                  emptyText={t('rewards.noEntries')}
                  moreLabel={t('rewards.moreEntries')}
                  query={ledger}
                  Line={LedgerLine}
                />
              </>
            )}
            <Text variant="small" color="textMuted" centered>
              {t('rewards.rule', { amount: money(CENTS_PER_POINT_EARNED, profile.currency) })}
            </Text>
          </Page>
        )}
      </Loaded>
    </Screen>
  );
}
