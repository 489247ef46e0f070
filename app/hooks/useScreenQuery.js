import { useIsFocused } from '@react-navigation/native';
import { useQuery } from './useQuery';

/** A query that is polled only while its screen is the one in front. */
export const useScreenQuery = (query, enabled = true) => useQuery(query, useIsFocused() && enabled);
