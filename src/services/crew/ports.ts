import type { PushAlert } from '../../lib/crew/alerts';
import type { Stop } from '../ports';

// As with the phone's ports, any call may throw, reject or never settle.

/** Carries sealed events from a boat to whoever has her code. */
export interface RelayChannel {
  /** Settles once the relay has taken the event, and rejects if it will not or cannot. */
  publish: (codeId: string, encryptedEvent: string) => Promise<void>;
  /** Hands over the newest stored event, if any, and then each new one. It reconnects by itself. */
  subscribe: (codeId: string, onEvent: (encryptedEvent: string) => void) => Stop;
}

/** Carries alerts to crew phones, whether or not their app is running. */
export interface PushGateway {
  /** This phone wants that code's alerts, in place of any other's. Null for none. */
  register: (codeId: string | null) => Promise<void>;
  /** Settles once the gateway has taken the alert, and rejects if it will not or cannot. */
  send: (codeId: string, alert: PushAlert) => Promise<void>;
}

/** AES-256-GCM. Keys and hashes are hex; sealed bytes are the 12-byte nonce, the ciphertext and the tag. */
export interface Cipher {
  randomBytes: (count: number) => Uint8Array;
  sha256: (text: string) => Promise<string>;
  seal: (key: string, plain: Uint8Array, boundTo: Uint8Array) => Promise<Uint8Array>;
  open: (key: string, sealed: Uint8Array, boundTo: Uint8Array) => Promise<Uint8Array>;
}

export interface SecretStore {
  get: (name: string) => Promise<string | null>;
  /** Null wipes it. */
  set: (name: string, secret: string | null) => Promise<void>;
}

export interface CrewPorts {
  cipher: Cipher;
  secrets: SecretStore;
  relay: RelayChannel | null;
  /** The user's own cloud storage. */
  cloud: RelayChannel | null;
  gateway: PushGateway | null;
  /**
   * The gateway's alerts to this phone. While the app runs it sounds them, so the system must not. Those that the
   * system showed while it was closed are handed over at launch, as `sounded`.
   */
  onPush: ((listener: (codeId: string, alert: unknown, sounded: boolean) => void) => Stop) | null;
}
