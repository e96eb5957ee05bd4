// Sample trails that are not journeys: evenings, a garden, a plan and some film scans.

import type { SampleTrail } from './sample';

export const everyday: SampleTrail[] = [
  {
    owner: 'ines',
    title: 'A year in the garden',
    description: 'The same few square metres, whenever I remembered.',
    from: '2026-01-01',
    table: `Spring
      March | 75 9 | 38.7985 -9.3881 | *garden garden | The first ones are up.
      May | 135 17 | 38.7985 -9.3881 | garden garden
      Summer
      July | 195 19 | 38.7985 -9.3881 | garden
      August | 228 8 | 38.7985 -9.3881 | garden | Too many courgettes. Again.
      Autumn
      October | 295 16 | 38.7985 -9.3881 | autumn garden`,
  },
  {
    owner: 'mara',
    title: 'Rooftop birthday',
    description: 'Thirty, apparently.',
    visibility: 'friends',
    from: '2026-06-20',
    table: `Saturday night
      On the roof | 1 19.5 | 52.4996 13.4185 | party *party city party | The lights took all afternoon to hang.
      On the roof | 1 23.7 | 52.4996 13.4185 | fireworks party`,
  },
  {
    owner: 'tomas',
    title: 'Grandad’s slides',
    description: 'Found in a shoebox. Nobody knows where they were taken.',
    from: '1978-07-15',
    table: `The shoebox
      Box one | 1 11 | | lake *fields coast | On the frame: “a good day”.`,
  },
  {
    owner: 'aisha',
    title: 'New Year on the harbour',
    description: 'Nine hours on a picnic rug for twelve minutes.',
    from: '2025-12-31',
    table: `Sydney
      Midnight | 1 23.6 | -33.8599 151.2111 | *fireworks fireworks fireworks | Three, two, one.
      The morning after | 2 10 | -33.8915 151.2767 | beach coast`,
  },
  {
    owner: 'noah',
    title: 'A weekend in New York',
    description: '61,000 steps.',
    from: '2026-10-23',
    table: `Manhattan and Brooklyn
      The bridge | 1 18.7 | 40.7033 -73.9935 | *city city
      The park | 2 10 | 40.7812 -73.9665 | autumn autumn | Bagels on a rock.
      Late | 2 22 | 40.758 -73.9855 | city party`,
  },
  {
    owner: 'mara',
    title: 'Morning walks',
    description: 'Just for me.',
    visibility: 'private',
    from: '2026-11-02',
    table: `November
      By the lake | 1 7.2 | 52.4419 13.2117 | autumn *forest
      By the lake | 9 7.8 | 52.4419 13.2117 | forest autumn | A heron, standing in the same spot as last week.`,
  },
  {
    owner: 'ken',
    title: 'Next: the Silk Road',
    description: 'Nothing booked yet. Tips welcome.',
    from: '2027-01-01',
    table: '',
  },
];
