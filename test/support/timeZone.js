import {runInThisContext} from 'node:vm';

// Jest gives tests a copy of process.env, and only the real one moves the clock's zone.
const {env} = runInThisContext('process');
const original = env.TZ;

export const travelTo = zone => {
  env.TZ = zone;
};

afterEach(() => {
  if (original === undefined) {
    delete env.TZ;
  } else {
    env.TZ = original;
  }
});
