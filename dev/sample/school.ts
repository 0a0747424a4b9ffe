import type { Sampler } from './sampler';

export const sampleSchoolWeek: Sampler = () => [];
