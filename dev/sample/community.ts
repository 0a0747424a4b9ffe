import type { SharedSampler } from './sampler';

export const addSampleCommunity: SharedSampler = async () => undefined;
