import { router } from 'expo-router';

export const openCriteriaSet = (id: string) => router.push(`/criteria-sets/${id}`);

export const newSetLink = (params: { id?: string; copyOf?: string; kind?: string } = {}) => ({
  pathname: '/criteria-sets/new',
  params,
});
