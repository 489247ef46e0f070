import { useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { ROLE_LABELS } from '../../../rules/people.js';
import { usePeople } from '../../hooks/usePeople';
import { GUTTER } from '../../theme';
import { Avatar } from '../ui/Avatar';
import { Option } from '../ui/Option';
import { SearchField } from '../ui/SearchField';
import { Sheet } from '../ui/Sheet';
import { EmptyState, Unanswered } from '../ui/States';

const roleOf = (person) => ({ detail: ROLE_LABELS[person.role] });

/** Answers with one of the people who `qualify`, or with null for the `nobody` option. */
export function PersonSheet({
  qualify,
  describe = roleOf,
  currentId,
  nobody,
  emptyText,
  onAnswer,
  ...sheet
}) {
  const [search, setSearch] = useState('');
  const { query, matches } = usePeople(search);

  const list = (
    <>
      <SearchField
        label="Search people"
        value={search}
        onChange={setSearch}
        style={styles.search}
      />
      <FlatList
        data={matches?.filter(qualify)}
        keyboardShouldPersistTaps="handled"
        style={styles.list}
        contentContainerStyle={styles.people}
        ListHeaderComponent={
          nobody && (
            <Option
              {...nobody}
              icon="slash"
              current={currentId === null}
              onPress={() => onAnswer(null)}
            />
          )
        }
        ListEmptyComponent={
          matches ? (
            <EmptyState
              icon="users"
              title="Nobody to choose"
              text={search ? 'Try another name.' : emptyText}
            />
          ) : (
            <Unanswered query={query} cards={3} />
          )
        }
        renderItem={({ item: person }) => (
          <Option
            title={person.name}
            {...describe(person)}
            leading={<Avatar name={person.name} size={40} />}
            current={person.id === currentId}
            onPress={() => onAnswer(person)}
          />
        )}
      />
    </>
  );
  return <Sheet onClose={onAnswer} list={list} {...sheet} />;
}

const styles = StyleSheet.create({
  search: { marginHorizontal: GUTTER, marginBottom: 8 },
  // A set height, so that the sheet does not jump as the search narrows.
  list: { flexBasis: 340, flexGrow: 0 },
  people: { paddingHorizontal: GUTTER, flexGrow: 1 },
});
