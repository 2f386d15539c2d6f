// The library ships no types, and the published ones would make all of Node's globals compile here.
declare module 'react-native-zeroconf' {
  export type ImplType = 'NSD' | 'DNSSD';

  export interface Service {
    name: string;
    port: number;
    addresses?: string[];
  }

  export default class Zeroconf {
    on(event: 'resolved', listener: (service: Service) => void): void;
    on(event: 'error', listener: (error: Error) => void): void;
    scan(type: string, protocol: 'tcp', domain: string, androidImplementation: ImplType): void;
    stop(androidImplementation: ImplType): void;
    removeDeviceListeners(): void;
  }
}
