import type { Role } from '../../../src/domain/schemas/user';

export interface DemoPerson {
  username: string;
  displayName: string;
  role: Role;
  personnelNumber: string;
  weeklyHours: number;
}

function createPerson(
  username: string,
  displayName: string,
  role: Role,
  personnelNumber: string,
  weeklyHours: number,
): DemoPerson {
  return { username, displayName, role, personnelNumber, weeklyHours };
}

export const PEOPLE = {
  sabine: createPerson('s.roth', 'Sabine Roth', 'office', '1001', 39),
  thomas: createPerson('t.becker', 'Thomas Becker', 'office', '1002', 39),
  elif: createPerson('e.kaya', 'Elif Kaya', 'employee', '2014', 25),
  marek: createPerson('m.nowak', 'Marek Nowak', 'employee', '2021', 20),
  ioana: createPerson('i.popescu', 'Ioana Popescu', 'employee', '2027', 25),
  arben: createPerson('a.krasniqi', 'Arben Krasniqi', 'employee', '2033', 30),
  eleni: createPerson('e.papadaki', 'Eleni Papadaki', 'employee', '2038', 15),
  ivana: createPerson('i.horvat', 'Ivana Horvat', 'employee', '2042', 20),
  olena: createPerson('o.melnyk', 'Olena Melnyk', 'employee', '2045', 25),
  joao: createPerson('j.ferreira', 'João Ferreira', 'employee', '2049', 20),
};

export type PersonKey = keyof typeof PEOPLE;

export const DEMO_PASSWORD = 'glanzzeit-demo';
