// Sample journeys beyond Europe.

import type { SampleTrail } from './sample';

export const honshu: SampleTrail = {
  owner: 'ken',
  title: 'Autumn across Honshu',
  description: 'Following the red leaves west, one railway lunch at a time.',
  from: '2025-11-02',
  table: `Tokyo and the lakes
    Asakusa | 1 18.2 | 35.7148 139.7967 | *temple temple city | The first evening, wide awake.
    Tokyo Bay | 2 20.5 | 35.6298 139.7756 | city city
    Five lakes | 4 7.5 | 35.5009 138.7571 | lake autumn temple | The mountain showed itself for twenty minutes.
    The mountains
    Matsumoto | 6 11 | 36.2381 137.972 | mountains autumn
    Kanazawa | 8 14 | 36.5613 136.6562 | garden autumn
    Kansai and the west
    Kyoto | 10 8 | 34.9949 135.785 | temple autumn forest temple | Here before the coaches.
    Nara | 12 15 | 34.6851 135.843 | autumn temple
    Hiroshima | 15 18.5 | 34.3955 132.4536 | city coast`,
};

export const world: SampleTrail[] = [
  {
    owner: 'tomas',
    title: 'Red rock loop',
    description: 'Five parks, two spare tyres.',
    from: '2026-04-06',
    table: `Utah
      Zion | 1 17.8 | 37.1889 -112.9986 | *canyon canyon
      Moab | 3 6 | 38.5733 -109.5498 | canyon desert canyon | Frost on the tent, thirty degrees by noon.
      Arizona
      Monument Valley | 5 12 | 36.7278 -110.2546 | canyon canyon
      Page | 6 22 | 36.9147 -111.4558 | canyon | More stars than sky.`,
  },
  {
    owner: 'ines',
    title: 'Over the Atlas',
    description: 'Marrakesh to the dunes and back to the sea.',
    from: '2026-11-07',
    table: `The pass
      Ouarzazate | 1 17.6 | 30.9189 -6.8934 | desert canyon town
      Tinghir | 2 11 | 31.5147 -5.5328 | canyon mountains
      The sand
      Merzouga | 3 18.6 | 31.0802 -4.0134 | *desert desert | Tea tastes better on top of a dune.
      Merzouga | 4 5.6 | 31.0802 -4.0134 | desert desert
      Essaouira | 7 13 | 31.5125 -9.77 | coast village`,
  },
  {
    owner: 'aisha',
    title: 'Andaman island hop',
    description: 'Longtail boats and mango with sticky rice.',
    from: '2026-12-05',
    table: `Phuket and Krabi
      Kata | 1 10 | 7.8206 98.2981 | *beach beach
      Ao Nang | 3 18.6 | 8.0325 98.8228 | beach coast | No shoes since Tuesday.
      Further south
      Lanta | 5 13 | 7.6244 99.0792 | beach forest
      Langkawi | 8 9 | 6.3265 99.8432 | beach coast`,
  },
  {
    owner: 'noah',
    title: 'Icefields Parkway',
    description: 'We stopped at every lake. It took four days.',
    from: '2026-07-19',
    table: `Banff
      Bow valley | 1 9 | 51.1784 -115.5708 | *lake forest mountains
      Lake Louise | 2 5.8 | 51.4254 -116.1773 | lake lake | It really is that colour.
      Jasper
      The icefield | 3 13 | 52.2203 -117.2245 | snow mountains
      Jasper | 4 19 | 52.8737 -118.0814 | forest lake`,
  },
  {
    owner: 'tomas',
    title: 'Patagonia, mostly sideways',
    description: 'The wind has opinions.',
    from: '2025-12-01',
    table: `Argentina
      El Chaltén | 1 6 | -49.3315 -72.8863 | *mountains lake mountains | First light on the towers.
      El Calafate | 4 12 | -50.3379 -72.2648 | lake snow
      Chile
      Puerto Natales | 7 16 | -51.7236 -72.4875 | lake mountains
      Punta Arenas | 10 10 | -53.1638 -70.9171 | coast`,
  },
  {
    owner: 'mara',
    title: 'South Island by camper',
    description: 'Three weeks, one cassette.',
    from: '2026-02-03',
    table: `The lakes
      Tekapo | 1 11 | -44.0047 170.4771 | lake *fields garden | Lupins all the way to the water.
      Wānaka | 5 7 | -44.6967 169.1367 | lake mountains
      The west coast
      Te Anau | 9 15 | -45.4145 167.7181 | forest lake
      Hokitika | 14 19 | -42.7167 170.9667 | coast
      Nelson | 19 12 | -41.2706 173.284 | beach fields`,
  },
  {
    owner: 'ken',
    title: 'Highway 1',
    description: 'San Francisco to San Diego with the sea on our right.',
    from: '2026-09-19',
    table: `The foggy half
      San Francisco | 1 8 | 37.8024 -122.4058 | city coast
      Monterey | 2 14 | 36.6002 -121.8947 | coast forest | Otters!
      The sunny half
      Santa Barbara | 4 18.5 | 34.4208 -119.6982 | *beach beach
      San Diego | 6 20.4 | 32.7157 -117.1611 | city beach`,
  },
  {
    owner: 'ken',
    title: 'Blossom front',
    description: 'North with the spring.',
    visibility: 'friends',
    from: '2026-03-27',
    table: `Kyushu and Shikoku
      Fukuoka | 1 10 | 33.5902 130.4017 | *blossom blossom city
      Matsuyama | 3 15 | 33.8392 132.7657 | blossom garden | Picnic number four.
      Himeji | 5 18.8 | 34.8394 134.6939 | blossom blossom`,
  },
  {
    owner: 'aisha',
    title: 'The long way home',
    description: 'Across the date line, so Thursday happened twice.',
    from: '2026-05-18',
    table: `West of the line
      Auckland | 1 16 | -36.8485 174.7633 | *city coast
      Nadi | 3 10 | -17.7765 177.4356 | beach beach
      East of the line
      Honolulu | 4 18.5 | 21.2793 -157.8292 | beach city | Thursday again.
      Vancouver | 8 12 | 49.2827 -123.1207 | city forest`,
  },
  {
    owner: 'ines',
    title: 'Namib dunes',
    description: 'Gravel roads and the oldest desert there is.',
    from: '2025-05-10',
    table: `Inland
      Windhoek | 1 15 | -22.5609 17.0658 | canyon
      Sossusvlei | 3 6 | -24.7275 15.3391 | *desert desert balloons | Two steps up, one step back.
      Swakopmund | 6 17 | -22.6784 14.5266 | coast desert`,
  },
];
