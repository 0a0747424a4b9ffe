import type { Sampler } from './sampler';

export const samplePupilRecords: Sampler = () => [];
