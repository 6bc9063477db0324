import type { Trial } from '../trial/trial';

export function CrewCard(_props: { trial: Trial }) {
  return null;
}
