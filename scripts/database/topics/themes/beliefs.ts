import type { ThemeDefinition } from './theme-definition';

export const BELIEFS_THEMES: readonly ThemeDefinition[] = [
  {
    title: 'Salvation',
    aliases: `
      saved, how to be saved, being saved, getting saved, born again, the gospel, assurance of salvation, Romans road`,
    keyPassages: `
      Eph 2:8-9; Rom 10:9-10; John 3:16-17; Acts 4:12; John 14:6; Titus 3:5; Rom 6:23; Acts 16:30-31; Rom 10:13;
      Rom 3:23-24; Rom 5:8; Acts 2:38; John 3:3-5; John 1:12; John 5:24; 2Cor 5:17; Mark 16:16; Rom 1:16; 2Pet 3:9;
      John 3:36; Matt 7:21; Luke 19:10; Ps 62:1; 1John 5:11-13; John 10:28`,
    navesEntries: ['Salvation > Plan of salvation', 'Salvation > Conditions of salvation', 'Salvation', 'Regeneration'],
  },
  {
    title: 'Grace',
    aliases: 'gracious, God’s grace, grace of God, saved by grace, amazing grace, grace and mercy',
    keyPassages: `
      Eph 2:8-9; 2Cor 12:9; Heb 4:16; Rom 6:14; Rom 3:23-24; John 1:14-17; Jas 4:6; Titus 2:11-12; Rom 11:6;
      1Cor 15:10; Rom 5:8; Eph 1:7; 2Tim 1:9; Rom 5:20-21; 2Cor 9:8; 1Pet 5:10; Eph 2:4-7; Rom 5:1-2; 2Pet 3:18;
      Acts 20:24; Titus 3:7; 2Cor 8:9; Eph 4:7; 2Tim 2:1; Rom 6:1-2`,
    navesEntries: ['Grace of God', 'Justification'],
  },
  {
    title: 'Mercy',
    aliases: 'merciful, mercies, God’s mercy, mercy of God',
    keyPassages: `
      Luke 6:36; Matt 5:7; Lam 3:22-23; Jas 2:13; Heb 4:16; Eph 2:4-5; Mic 6:8; Matt 9:13; 1Pet 1:3; Titus 3:5;
      Ps 103:8; Ps 23:6; Mic 7:18; Ps 51:1-2; Ps 86:5; Ps 145:8-9; Prov 28:13; Ps 25:6-7; Isa 30:18; Exod 34:6-7;
      Col 3:12-13; Rom 9:15-16; 1John 1:9; Isa 55:7; Luke 18:13`,
    navesEntries: ['Mercy', 'God > Mercy of God'],
  },
  {
    title: 'Sin',
    aliases: 'sins, sinful, sinning, sinned, sinner, sinners, sin nature, original sin',
    keyPassages: `
      Rom 3:23; Rom 6:23; 1John 1:7-10; Jas 4:17; 1John 3:4; Gal 5:19-21; Rom 5:12; Isa 59:2; Rom 5:8; Jas 1:14-15;
      2Cor 5:21; 1Cor 10:13; Prov 28:13; Ps 51:1-5; John 8:34; Mark 7:20-23; Rom 6:12-14; Isa 1:18; 1Pet 2:24;
      Gen 4:7; Isa 53:6; 1John 3:6-9; Jas 5:16; 1John 2:1-2; Prov 6:16-19`,
    navesEntries: [
      'Sin > Other passages',
      'Sin > Confession of sin',
      'Sin > Forgiveness of sin',
      'Sin > Fruits of sin',
      'Sin > Overview',
      'Sin',
    ],
  },
  {
    title: 'Repentance',
    aliases: 'repent, repenting, repented, repentant, confession, confess, confessing sin, turning to God',
    keyPassages: `
      Acts 3:19; 1John 1:9; 2Chr 7:14; 2Pet 3:9; Acts 2:38; Luke 13:3; Matt 4:17; Prov 28:13; Acts 17:30;
      2Cor 7:9-10; Matt 3:8; Luke 15:7; Rom 2:4; Luke 5:31-32; Joel 2:12-13; Rev 3:19; Mark 1:15; Ezek 18:30-32;
      Jas 4:8-10; Isa 55:6-7; Ps 51:10; Jas 5:16; Ps 32:5; Luke 15:18-20; Rev 2:5`,
    navesEntries: ['Repentance > Other passages', 'Repentance', 'Sin > Confession of sin'],
  },
  {
    title: 'Heaven',
    aliases: 'heavenly, paradise, new heaven, new earth, new Jerusalem, going to heaven',
    keyPassages: `
      John 14:2-3; Rev 21:1-4; 1Cor 2:9; Phil 3:20-21; Rev 22:1-5; Matt 6:19-21; Luke 23:43; 2Cor 5:1; Heb 11:16;
      Col 3:1-2; Rev 21:21-27; Rev 7:15-17; 2Pet 3:13; Matt 7:21; 1Pet 1:3-4; John 3:16; John 14:6; 1Thess 4:16-17;
      Matt 7:13-14; Isa 65:17; Heb 13:14; Matt 25:34; Rev 7:9; Ps 73:25`,
    navesEntries: ['Heaven > The future dwelling place of the righteous', 'Heaven > Other passages', 'Heaven'],
  },
  {
    title: 'Eternal life',
    aliases: 'everlasting life, life everlasting, eternity, living forever',
    keyPassages: `
      John 3:16; John 17:3; Rom 6:23; John 10:27-28; John 5:24; 1John 5:11-13; John 3:36; John 11:25-26; Matt 25:46;
      John 6:40; John 4:14; John 6:47; 1John 2:17; 1Tim 6:12; 2Cor 4:17-18; John 14:6; Rev 21:4; Gal 6:8; 1John 2:25;
      Titus 1:2; Dan 12:2; Eccl 3:11; Rom 10:13; Matt 7:13-14; Rom 2:7`,
    navesEntries: ['Life > Everlasting', 'Immortality', 'Eternity'],
  },
  {
    title: 'Holy Spirit',
    aliases: 'Holy Ghost, Spirit of God, the Spirit, the Comforter, filled with the Spirit',
    keyPassages: `
      John 14:26; Acts 1:8; Rom 8:26-27; Acts 2:38; John 14:15-17; Gal 5:22-23; John 16:13; 1Cor 6:19; Luke 11:13;
      Eph 4:30; Acts 2:1-4; 2Cor 3:17; Eph 1:13-14; John 15:26; Rom 15:13; Ezek 36:26-27; Rom 5:5; John 16:7-8;
      Matt 28:19; Rom 8:9-11; Isa 11:2; Eph 5:18; 1Cor 3:16; Rom 8:14-16; 1Cor 2:10-11`,
    navesEntries: ['Holy Spirit'],
  },
  {
    title: 'Baptism',
    aliases: 'baptize, baptized, baptizing, baptise, baptised, water baptism, getting baptized',
    keyPassages: `
      Acts 2:38; Matt 28:19-20; Mark 16:16; Rom 6:3-4; 1Pet 3:21; Acts 22:16; John 3:5; Gal 3:26-27; Col 2:12;
      1Cor 12:13; Matt 3:13-17; Acts 2:41; Eph 4:4-6; Acts 8:36-38; Matt 3:11; Acts 10:47-48; Acts 16:31-33;
      Luke 3:21-22; Mark 1:4-5; Acts 19:4-5; Titus 3:5; Acts 8:12; Acts 18:8; John 1:33`,
    navesEntries: ['Baptism'],
  },
  {
    title: 'Christmas',
    aliases: 'birth of Jesus, birth of Christ, Jesus’ birth, nativity, Advent, virgin birth',
    keyPassages: `
      Luke 2:8-14; Isa 9:6-7; Isa 7:14; Matt 1:18-23; Luke 2:4-7; John 1:14; Luke 1:30-35; Mic 5:2; Gal 4:4-5;
      Matt 2:1-2; Matt 2:10-11; Luke 2:15-20; John 3:16; Luke 1:46-49; Isa 9:2; Isa 11:1-2; 2Cor 9:15; 1John 4:9;
      Phil 2:5-7; Luke 2:29-32; 1Tim 1:15`,
    navesEntries: [
      'Jesus, the Christ > Incarnation of Jesus',
      'Jesus, the Christ > Prophecies concerning the coming of Jesus',
    ],
  },
  {
    title: 'Resurrection',
    aliases: 'Easter, resurrection of Jesus, resurrection of Christ, he is risen, risen, empty tomb, resurrected',
    keyPassages: `
      John 11:25-26; Matt 28:5-7; 1Pet 1:3; 1Cor 15:3-8; Luke 24:1-7; Rom 6:4-5; Rom 8:11; 1Cor 15:20-22;
      1Thess 4:14-16; Mark 16:6; Rom 10:9; John 6:40; 1Cor 6:14; Phil 3:10-11; 1Cor 15:51-57; John 5:28-29;
      Acts 2:24; Dan 12:2; Rom 6:8-10; Acts 4:33; Rom 4:25; John 20:15-18; 1Cor 15:14; Job 19:25-26; Isa 26:19`,
    navesEntries: ['Resurrection', 'Jesus, the Christ > Resurrection of Jesus'],
  },
  {
    title: 'End times',
    aliases: `
      last days, end of the world, second coming, second coming of Christ, return of Christ, return of Jesus,
      Jesus’ return, rapture, apocalypse, signs of the times`,
    keyPassages: `
      1Thess 4:16-17; Matt 24:36; 2Tim 3:1-5; Matt 24:3-14; Matt 24:42-44; Rev 1:7; Acts 1:10-11; 2Pet 3:10;
      John 14:1-3; 1Cor 15:51-52; Luke 21:25-28; 1Thess 5:1-3; Matt 24:29-31; 1Tim 4:1; 2Pet 3:3-4; Heb 9:28;
      Titus 2:13; Rev 22:12; 2Thess 2:1-4; Mark 13:32; Dan 12:4; Luke 21:36; Rev 3:10; Joel 2:28-31; Matt 24:21`,
    navesEntries: ['Jesus, the Christ > Second coming of Jesus', 'Judgment > The general', 'Millennium'],
  },
  {
    title: 'Cross',
    aliases: `
      the cross, cross of Christ, crucifixion, crucified, Good Friday, death of Jesus, Jesus died for us,
      blood of Jesus`,
    keyPassages: `
      1Cor 1:18; 1Pet 2:24; Gal 2:20; Isa 53:4-6; Rom 5:8; Gal 6:14; Luke 9:23; Heb 12:2; Phil 2:8; Col 2:13-15;
      John 19:28-30; Luke 23:33-34; John 3:16; Col 1:20; 2Cor 5:21; Matt 16:24; 1Pet 3:18; Eph 1:7; Mark 15:33-39;
      Gal 3:13; 1John 1:7; Matt 10:38; John 19:17-18; 1Cor 2:2`,
    navesEntries: [
      'Cross',
      'Jesus, the Christ > Design of his death',
      'Jesus, the Christ > Death of Jesus',
      'Crucifixion',
    ],
  },
  {
    title: 'Freedom',
    aliases: 'set free, freedom in Christ, deliverance',
    keyPassages: `
      Gal 5:1; John 8:36; 2Cor 3:17; John 8:31-32; Gal 5:13; 1Pet 2:16; Rom 8:1-2; Rom 6:22; Isa 61:1; Ps 119:45;
      Luke 4:18; Rom 8:21; Rom 6:17-18; 1Cor 6:12; Jas 1:25; Ps 34:17; Rom 6:6-7; Col 1:13-14; Ps 107:6; Ps 50:15`,
    navesEntries: ['Liberty', 'Redemption', 'Emancipation'],
  },
  {
    title: 'Truth',
    aliases: 'the truth, God’s truth',
    keyPassages: `
      John 14:6; John 8:31-32; John 17:17; John 16:13; John 4:24; 1John 3:18; Ps 25:5; Ps 145:18; 2Tim 2:15;
      Eph 4:15; Ps 119:160; John 1:14; Eph 6:14; Prov 12:22; Ps 86:11; John 1:17; Eph 4:25; John 18:37-38; 1Cor 13:6;
      3John 1:4; 1John 1:8; Prov 23:23; Phil 4:8; Zech 8:16`,
    navesEntries: ['Truth', 'God > Truth'],
  },
  {
    title: 'Holiness',
    aliases: 'holy, be holy, holy living, sanctified, set apart, godliness',
    keyPassages: `
      1Pet 1:14-16; Heb 12:14; 2Cor 7:1; 1Thess 4:7; 1Pet 2:9; Lev 20:26; Rom 12:1-2; Isa 6:3; Lev 19:2; 1Thess 5:23;
      2Tim 1:9; 1Sam 2:2; John 17:17; Eph 1:4; Rom 6:22; 2Tim 2:21; 1Thess 4:3-4; Exod 15:11; Lev 11:44-45;
      Isa 57:15; Rev 4:8; Eph 4:24; Heb 12:10; Isa 35:8`,
    navesEntries: ['Holiness', 'Sanctification', 'God > Holiness of God'],
  },
  {
    title: 'Creation',
    aliases: 'nature, creator, God’s creation, environment, caring for the earth',
    keyPassages: `
      Gen 1:1-3; Ps 19:1; Rom 1:20; Col 1:16-17; John 1:1-3; Gen 1:26-28; Job 12:7-10; Heb 11:3; Rev 4:11; Ps 24:1-2;
      Gen 1:31; Gen 2:7; Ps 104:24-25; Ps 95:3-5; Neh 9:6; Ps 8:3-6; Gen 2:15; Isa 40:26-28; Ps 33:6; Ps 96:11-12;
      Jer 32:17; Exod 20:11; Isa 45:18; Ps 139:13-14; Rom 8:19-22`,
    navesEntries: ['Creation', 'God > Creator', 'Jesus, the Christ > Creator'],
  },
  {
    title: 'Angels',
    aliases: 'angel, guardian angel, guardian angels, archangel',
    keyPassages: `
      Ps 91:11-12; Heb 1:14; Heb 13:2; Matt 18:10; Ps 34:7; Ps 103:20; Luke 15:10; Exod 23:20; Luke 2:13-14;
      Dan 6:22; Rev 22:8-9; Jude 1:6; Matt 24:31; Isa 6:2-3; Matt 26:53; Luke 1:26-28; Rev 5:11-12; Col 2:18;
      2Kgs 6:17; Matt 25:31; Matt 22:30; Acts 12:7; Jude 1:9; 2Pet 2:4`,
    navesEntries: ['Angel (a spirit)', 'Cherubim'],
  },
  {
    title: 'Hell',
    aliases: 'lake of fire, hellfire, damnation, Gehenna',
    keyPassages: `
      Rev 21:8; Matt 25:46; Matt 10:28; 2Thess 1:8-9; Matt 25:41; Rev 20:10-15; Mark 9:43-48; Matt 13:41-42;
      Luke 16:22-26; 2Pet 2:4; Ps 9:17; Jude 1:7; Matt 13:49-50; Rev 14:10-11; Matt 5:22; Rom 6:23; Matt 7:13-14;
      Dan 12:2; Matt 23:33; John 3:16-18; 2Pet 3:9; Rev 19:20`,
    navesEntries: ['Hell > The future home of the wicked', 'Hell'],
  },
];
