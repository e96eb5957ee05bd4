// How every screen reads. One that is not in front asks for nothing, and catches up when it returns.

import { useIsFocused } from '@react-navigation/native';
import { useQuery, type QueryKey, type UseQueryOptions } from '@tanstack/react-query';

export const useWhileInFront = <Options extends object>(options: Options): Options =>
  useIsFocused() ? options : { ...options, enabled: false };

export const useRead = <Answer, Shown = Answer, Key extends QueryKey = QueryKey>(
  options: UseQueryOptions<Answer, Error, Shown, Key>,
) => useQuery(useWhileInFront(options));
