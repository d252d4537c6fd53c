import { jest } from '@jest/globals';

// Jest cannot make this mock itself, because expo-audio needs its native module as soon as it loads.
export const playSound = jest.fn();
