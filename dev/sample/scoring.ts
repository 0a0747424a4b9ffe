import type { Sampler } from './sampler';

export const sampleScoring: Sampler = () => [];
