import { useMemo } from 'react';
import { foldText } from '../../rules/text.js';
import { peopleQuery } from '../store/resources';
import { useQuery } from './useQuery';

/** The people in scope who match `search`. Searching is local, so it works offline. */
export function usePeople(search, live = true) {
  const query = useQuery(peopleQuery, live);
  const { items } = query;
  const searchable = useMemo(
    () => items?.map(({ name, email, jobTitle }) => foldText(`${name} ${email} ${jobTitle ?? ''}`)),
    [items]
  );
  const wanted = foldText(search);
  return { query, matches: items?.filter((person, index) => searchable[index].includes(wanted)) };
}

/** A look-up of names by id. `known` covers people who are outside the viewer's scope. */
export function useNameOf(known) {
  const people = useQuery(peopleQuery, false).items;
  return (id) => known[id] ?? people?.find((person) => person.id === id)?.name;
}
