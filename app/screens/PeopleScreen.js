import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { canAddPeople } from '../../rules/people.js';
import { PersonCard } from '../components/people/PersonCard';
import { Banner } from '../components/ui/Banner';
import { Button } from '../components/ui/Button';
import { Stack } from '../components/ui/Layout';
import { Screen, SCREEN_LIST } from '../components/ui/Screen';
import { SearchField } from '../components/ui/SearchField';
import { EmptyState, PullToRefresh, StaleWarning, Unanswered } from '../components/ui/States';
import { usePeople } from '../hooks/usePeople';
import { openNewPerson } from '../navigation/destinations';
import { useIsOnline } from '../store/network';
import { useProfile } from '../store/profile';
import { GUTTER } from '../theme';

export function PeopleScreen() {
  const { me, org } = useProfile();
  const isOnline = useIsOnline();
  const [search, setSearch] = useState('');
  const { query, matches } = usePeople(search, useIsFocused());
  const canAdd = canAddPeople(me, org);

  const header = (
    <Stack style={styles.header}>
      <Banner
        isPageTitle
        title="People"
        text={me.role === 'admin' ? 'Everyone in your organization' : 'You and your team'}
        trailing={
          canAdd && (
            <Button
              small
              kind="veiled"
              icon="user-plus"
              title="Add person"
              disabled={!isOnline}
              onPress={openNewPerson}
            />
          )
        }
      />
      <SearchField label="Search people" value={search} onChange={setSearch} />
      <StaleWarning query={query} />
    </Stack>
  );
  return (
    <Screen header={header}>
      <FlatList
        {...SCREEN_LIST}
        data={matches}
        renderItem={({ item }) => <PersonCard person={item} />}
        refreshControl={<PullToRefresh query={query} />}
        ListEmptyComponent={
          matches ? (
            <EmptyState
              icon="search"
              title="Nobody matches"
              text="Try another name, address or job title."
            />
          ) : (
            <Unanswered query={query} />
          )
        }
        ListFooterComponent={
          query.items?.length === 1 &&
          !search && (
            <EmptyState
              icon="users"
              title="It's just you so far"
              text={
                canAdd
                  ? 'Add a person to start assigning work.'
                  : 'Ask your admin to add your team.'
              }
            />
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { padding: GUTTER, paddingBottom: 8 } });
