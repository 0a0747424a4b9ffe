import type { SharedSampler } from '../sampler';

export const addSampleOutcomes: SharedSampler = async () => undefined;
