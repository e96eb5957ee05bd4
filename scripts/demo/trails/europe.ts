// Sample journeys in Europe.

import type { SampleTrail } from './sample';

export const coastWeek: SampleTrail = {
  owner: 'mara',
  title: 'Coast week',
  description: 'Seven days down the coast by train and on foot.',
  from: '2026-05-03',
  table: `Genoa and Portofino
    Old port | 1 9 | 44.4095 8.9265 | village coast town village beach coast | Focaccia on the harbour wall, straight off the night train.
    Old port | 1 18.2 | 44.3903 8.9735 | village coast village | Boccadasse, where the whole street comes out for the sunset.
    Portofino | 2 9 | 44.3489 9.1553 | village town coast
    Portofino | 2 13 | 44.3034 9.2095 | coast village forest coast | Two hours over the headland for this view.
    Cinque Terre
    Cliff path | 3 8 | 44.1351 9.684 | *village coast fields village town coast | Coffee at the harbour before the climb.
    Cliff path | 3 11.5 | 44.1198 9.7088 | town fields coast | 382 steps. We counted. | ken
    Cliff path | 3 18 | 44.1069 9.7277 | village coast village | Stayed until the lamps came on.
    Cliff path | 3 20.2 | 44.1066 9.7281 | village coast | | ken
    Boat day | 4 10 | 44.0996 9.7375 | village coast beach
    Boat day | 4 13 | | coast beach | From the old film camera.
    Boat day | 4 16 | 44.0509 9.8346 | coast village coast
    Into Tuscany
    Lucca | 5 11 | 43.843 10.5027 | town garden fields | Once round the walls by bicycle.
    Pisa | 6 17 | 43.7167 10.4 | town fields
    Last swim | 7 18.3 | 43.535 10.3 | beach coast beach | Not ready to go home.`,
};

export const northernLights: SampleTrail = {
  owner: 'noah',
  title: 'Chasing the lights',
  description: 'Five nights above the Arctic Circle. Three of them were clear.',
  from: '2026-02-11',
  table: `Tromsø
      First night | 1 22 | 69.6496 18.956 | *aurora aurora snow | Ten minutes after we had given up.
      Senja | 2 11 | 69.2296 17.9811 | snow coast
      Lofoten
      Svolvær | 4 12 | 68.2343 14.5683 | snow lake | Cod drying on every rack.
      Reine | 5 22.5 | 67.9324 13.0887 | aurora aurora`,
};

export const europe: SampleTrail[] = [
  {
    owner: 'tomas',
    title: 'Across the Alps on foot',
    description: 'From Chamonix to Zermatt, hut to hut.',
    from: '2026-08-02',
    table: `The French side
      Setting out | 1 8 | 45.9237 6.8694 | mountains forest mountains | Packs far too heavy.
      Champex | 3 17 | 46.0303 7.1165 | lake forest
      Valais
      Verbier | 5 6 | 46.0961 7.2286 | mountains mountains | Up before the cows.
      Zinal | 8 13 | 46.1353 7.6262 | lake snow
      Zermatt | 11 18.6 | 46.0207 7.7491 | *mountains lake | There it is.`,
  },
  {
    owner: 'ines',
    title: 'Lavender roads',
    description: 'A small car, a paper map and no plan.',
    from: '2026-07-04',
    table: `Luberon
      Avignon | 1 15 | 43.9493 4.8055 | *fields town fields
      Gordes | 2 8 | 43.9112 5.2002 | town fields garden | You can smell it before you see it.
      To the sea
      Valensole | 3 18.4 | 43.8375 5.9835 | fields fields
      Cassis | 5 11 | 43.2148 5.5378 | village coast`,
  },
  {
    owner: 'noah',
    title: 'The ring road',
    description: 'All the way round Iceland in a borrowed van.',
    from: '2026-09-08',
    table: `South
      Reykjavík | 1 10 | 64.1466 -21.9426 | coast village
      Black sand | 2 19 | 63.4186 -19.006 | *coast mountains | The wind took the van door. Nearly.
      Höfn | 4 12 | 64.2539 -15.2082 | lake snow
      North
      East fjords | 5 14 | 65.2669 -14.3948 | lake
      Akureyri | 7 23 | 65.6835 -18.0878 | aurora aurora | The first of the season.
      Borgarnes | 9 9 | 64.5383 -21.9206 | mountains`,
  },
  {
    owner: 'aisha',
    title: 'Ferries of the Cyclades',
    description: 'Four islands, and whichever boat left next.',
    from: '2026-06-09',
    table: `Outward
      Piraeus | 1 7.5 | 37.942 23.6465 | coast town
      Paros | 2 12 | 37.0853 25.1489 | village beach coast | Octopus on the washing line.
      Southward
      Naxos | 4 16 | 37.1036 25.3766 | beach town
      Oia | 7 18.7 | 36.4618 25.3753 | *village village coast | Everyone clapped for the sun.`,
  },
  {
    owner: 'mara',
    title: 'Highland line',
    description: 'Glasgow to Skye, with my nose against the window.',
    from: '2025-10-12',
    table: `By rail
      Loch Lomond | 1 10 | 56.0036 -4.5834 | *autumn lake autumn
      Fort William | 2 14 | 56.8198 -5.1052 | mountains forest | Four seasons before lunch.
      By boat
      Mallaig | 3 9 | 57.0058 -5.8283 | coast village
      Portree | 4 17.5 | 57.4125 -6.1946 | village coast`,
  },
  {
    owner: 'ken',
    title: 'Down the Danube',
    description: 'Three capitals by bicycle, all of it gently downhill.',
    from: '2026-04-20',
    table: `Austria
      Passau | 1 9 | 48.5748 13.461 | town fields
      Wachau | 3 13 | 48.3954 15.5203 | fields garden | Apricot everything.
      Vienna | 4 20.3 | 48.2082 16.3738 | town party
      Slovakia and Hungary
      Bratislava | 5 15 | 48.1486 17.1077 | town
      Budapest | 7 19 | 47.4979 19.0402 | *city town | 640 km and one puncture.`,
  },
  {
    owner: 'ines',
    title: 'The Atlantic edge',
    description: 'Home, seen properly for once.',
    from: '2026-03-14',
    table: `North
      Porto | 1 17.8 | 41.1408 -8.6131 | village *town village | The river from the top of the bridge.
      Nazaré | 3 11 | 39.6012 -9.0701 | coast beach
      South
      Lisbon | 4 9 | 38.7118 -9.13 | town village
      Sagres | 6 18.8 | 37.0086 -8.9431 | coast coast | The end of the land.`,
  },
  {
    owner: 'tomas',
    title: 'Dolomites in the snow',
    description: 'A week of first lifts and long lunches.',
    visibility: 'friends',
    from: '2026-01-18',
    table: `Sella
      Ortisei | 1 8.5 | 46.5747 11.6717 | *snow snow
      Corvara | 3 12 | 46.5505 11.8737 | snow mountains | Dumplings at 2,500 metres.
      Cortina | 5 16 | 46.5405 12.1357 | snow snow`,
  },
  {
    owner: 'noah',
    title: 'Fjord country',
    description: 'Ferries, tunnels and cinnamon buns.',
    from: '2025-06-21',
    table: `Hardanger
      Bergen | 1 11 | 60.3971 5.3245 | village coast
      Odda | 2 7 | 60.0691 6.5457 | *lake mountains | Not a ripple.
      Sogn
      Aurland | 4 15 | 60.9056 7.1873 | lake forest
      Ålesund | 6 19 | 62.4722 6.1549 | village`,
  },
  {
    owner: 'aisha',
    title: 'Balloons over Cappadocia',
    description: 'Worth the four o’clock alarm.',
    from: '2026-10-03',
    table: `Anatolia
      Take-off | 1 6 | 38.6431 34.8289 | *balloons balloons canyon balloons | A hundred burners, and otherwise silence.
      Konya | 3 12 | 37.8714 32.4846 | fields town
      Antalya | 5 17 | 36.8841 30.7056 | village beach`,
  },
  {
    owner: 'mara',
    title: 'Dalmatian summer',
    description: 'For the two who were there.',
    visibility: 'custom',
    from: '2025-08-09',
    table: `Islands
      Split | 1 10 | 43.5081 16.4402 | village town
      Hvar | 3 14 | 43.1725 16.4428 | *beach village | Ken fell in.
      Dubrovnik | 6 18.5 | 42.6407 18.1083 | town coast`,
  },
];
