import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
} from '@tanstack/react-query';
import { control } from '../control';
import { readRegion } from '../region';

/** What the control server has at `path`, read again after each action and every `everyMs`. */
export function useControl<Answer>(path: string, everyMs?: number): Answer | undefined {
  return useQuery({
    queryKey: ['control', path],
    queryFn: () => control<Answer>('GET', path),
    refetchInterval: everyMs,
  }).data;
}

export function useAction<Input = void>(
  act: (input: Input) => Promise<unknown>,
): UseMutationResult<unknown, Error, Input> {
  const client = useQueryClient();

  return useMutation({
    mutationFn: act,
    onSettled: () => client.invalidateQueries({ queryKey: ['control'] }),
  });
}

export function useTimeZone(): string | undefined {
  return useQuery({ queryKey: ['region'], queryFn: readRegion }).data?.timeZone;
}
