export const ORGANIZATION = 'Harbourview Hotel';
export const PASSWORD = 'harbourview demo only';

export const emailOf = (handle) => `${handle}@harbourview.example`;

// The first is the Admin. Someone who is `invited` has not signed in yet.
export const PEOPLE = {
  ingrid: { name: 'Ingrid Solberg', jobTitle: 'General manager' },
  marcus: {
    name: 'Marcus Adeyemi',
    role: 'manager',
    jobTitle: 'Head of maintenance',
    under: 'ingrid',
  },
  rosa: {
    name: 'Rosa Delgado',
    role: 'manager',
    jobTitle: 'Head of housekeeping',
    under: 'ingrid',
  },
  tomas: { name: 'Tomáš Novák', jobTitle: 'Electrician', phoneExtension: '214', under: 'marcus' },
  aisha: { name: 'Aisha Rahman', jobTitle: 'Plumber', phoneExtension: '215', under: 'marcus' },
  declan: { name: "Declan O'Shea", jobTitle: 'Groundskeeper', under: 'marcus' },
  victor: { name: 'Victor Lam', jobTitle: 'Painter', under: 'marcus', hasLeft: true },
  mei: { name: 'Mei Tanaka', jobTitle: 'Room attendant', under: 'rosa' },
  jonas: { name: 'Jonas Weber', jobTitle: 'Laundry attendant', under: 'rosa' },
  farah: { name: 'Farah Siddiqui', jobTitle: 'Room attendant', under: 'rosa', invited: true },
};
