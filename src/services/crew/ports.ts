export type CrewPorts = object;
