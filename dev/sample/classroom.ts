import type { Sampler } from './sampler';

export const sampleClassroom: Sampler = () => [];
