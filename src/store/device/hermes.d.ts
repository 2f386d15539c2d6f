// React Native has these, but does not declare them.

declare const performance: { now(): number };

declare function btoa(binary: string): string;
declare function atob(base64: string): string;
