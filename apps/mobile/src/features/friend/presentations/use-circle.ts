import { type UseQueryResult, useQuery } from '@tanstack/react-query';
import { type Circle, circleOf } from '../models/circle';
import { friendshipsQuery } from '../repositories/friend-queries';

export function useCircle(): UseQueryResult<Circle> {
  return useQuery({ ...friendshipsQuery, select: circleOf });
}
