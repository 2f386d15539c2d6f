// React Native has it, but does not declare it.
declare const performance: { now(): number };
