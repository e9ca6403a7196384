import type { ThemeDefinition } from './theme-definition';

export const RELATIONSHIPS_THEMES: readonly ThemeDefinition[] = [
  {
    title: 'Love',
    aliases: `
      loving, loved, loves, love one another, loving others, love others, love your neighbor, true love,
      love is patient, agape`,
    keyPassages: `
      1Cor 13:4-8; 1Cor 16:14; John 3:16; 1John 4:7-8; 1Pet 4:8; John 13:34-35; Col 3:14; 1Cor 13:13; John 15:12-13;
      1John 4:18-19; Matt 22:37-39; Rom 5:8; Rom 12:9-10; Eph 4:2; 1John 3:16-18; Prov 10:12; 1John 4:16;
      Rom 13:8-10; Mark 12:29-31; 1Cor 13:1-3; Prov 17:17; John 14:15; Luke 6:35; Song 8:6-7; Gal 5:22-23`,
    navesEntries: ['Love > Of man for man', 'Love > Of man for God', 'Love'],
  },
  {
    title: 'God’s love',
    aliases: `
      love of God, God is love, God loves you, God loves me, God loves us, God’s love for us, unconditional love,
      steadfast love, Jesus loves me, Jesus loves you, unloved`,
    keyPassages: `
      John 3:16; Rom 5:8; Rom 8:37-39; 1John 4:7-11; 1John 3:1; Zeph 3:17; Eph 2:4-5; Jer 31:3; 1John 4:16;
      1John 4:18-19; Ps 86:15; Gal 2:20; Ps 136:26; John 15:13; Isa 54:10; Eph 3:17-19; Deut 7:9; Rom 5:5; Ps 36:7;
      Ps 103:11; John 15:9; Lam 3:22-23; 1Pet 5:6-7; Isa 49:15-16`,
    navesEntries: ['God > Love of God', 'God > Love of God, exemplified', 'Jesus, the Christ > Love of Jesus'],
  },
  {
    title: 'Forgiveness',
    aliases: `
      forgive, forgiven, forgiving, forgave, forgives, forgiving others, forgive others, forgiving yourself,
      unforgiveness, pardon, God’s forgiveness, forgiveness of sins`,
    keyPassages: `
      Eph 4:31-32; Matt 6:14-15; 1John 1:9; Col 3:13; Mark 11:25; Matt 18:21-22; Luke 6:37; Ps 103:10-12;
      Luke 17:3-4; Jas 5:16; Eph 1:7; Isa 1:18; Luke 23:34; Mic 7:18-19; Acts 3:19; Matt 6:12; Isa 43:25; Prov 17:9;
      Luke 6:27; Prov 10:12; Dan 9:9; Acts 2:38; Ps 86:5; Ps 32:5; Gen 50:19-21`,
    navesEntries: ['Forgiveness', 'Sin > Forgiveness of sin', 'Enemy > General passages'],
  },
  {
    title: 'Marriage',
    aliases: `
      marry, married, marrying, wedding, spouse, husband and wife, husbands and wives, matrimony, anniversary,
      love and marriage`,
    keyPassages: `
      Gen 2:22-24; Eph 5:22-33; Prov 18:22; Matt 19:4-6; Heb 13:4; 1Cor 13:4-7; Gen 2:18; Mark 10:6-9; 1Pet 3:7;
      Eccl 4:9-12; Col 3:18-19; 1Cor 7:2-5; Prov 31:10-12; Prov 19:14; 2Cor 6:14; Col 3:14; Eph 4:2-3; 1Pet 4:8;
      Gen 1:27-28; Prov 5:18-19; Prov 12:4; Song 8:6-7; Deut 24:5; 1Pet 3:1-2`,
    navesEntries: ['Marriage > Other passages', 'Husband > General passages', 'Wife > Other passages', 'Marriage'],
  },
  {
    title: 'Parenting',
    aliases: `
      parent, parents, parenthood, raising children, raising kids, kids, child discipline, disciplining children,
      train up a child`,
    keyPassages: `
      Prov 22:6; Eph 6:1-4; Deut 6:6-9; Col 3:20-21; Ps 127:3-5; Prov 13:24; Prov 29:17; Prov 29:15; Prov 1:8-9;
      Heb 12:11; Prov 22:15; Prov 23:13-14; Ps 103:13; 3John 1:4; Prov 19:18; Exod 20:12; Deut 11:18-19; 1Tim 5:8;
      Ps 78:4; Matt 19:14; Prov 20:7; Isa 54:13; 2Tim 3:14-15; Deut 4:9; Titus 2:7`,
    navesEntries: [
      'Parents > Other passages',
      'Children > Instruction of children',
      'Children > Correction of children',
      'Parents',
    ],
  },
  {
    title: 'Family',
    aliases: `
      families, relatives, household, home, siblings, family love, honoring parents, honor your parents,
      honor your father and mother`,
    keyPassages: `
      1Tim 5:8; Exod 20:12; Josh 24:15; Prov 22:6; Eph 6:1-4; Ps 127:3-5; Col 3:18-21; Gen 2:24; Ps 133:1;
      Acts 16:31; 1Cor 13:4-7; Col 3:13; Prov 17:17; Prov 1:8; Deut 6:6-7; Prov 17:6; Eph 5:25; Prov 11:29; Ps 128:3;
      Prov 6:20; 1Tim 3:4-5; 1John 4:19-21; Ruth 1:16; Prov 15:20; Ps 103:17`,
    navesEntries: ['Family', 'Children > Commandments to', 'Parents > Other passages'],
  },
  {
    title: 'Children',
    aliases: 'child, baby, babies, pregnancy, pregnant, unborn, childbirth, newborn, new baby',
    keyPassages: `
      Ps 127:3-5; Prov 22:6; Matt 19:13-14; Eph 6:1-4; Mark 10:13-16; Ps 139:13-16; Matt 18:2-6; Jer 1:5;
      Col 3:20-21; 3John 1:4; Matt 18:10; Prov 17:6; Isa 54:13; Deut 6:6-7; Exod 20:12; 1Sam 1:27-28; Mark 9:36-37;
      John 16:21; Prov 29:17; Prov 13:24; Prov 20:11; Ps 8:2; Gen 1:28; Luke 1:41-44; Prov 22:15`,
    navesEntries: [
      'Children > The gift of God',
      'Children > A blessing',
      'Children > God’s care of children',
      'Children > Commandments to',
      'Children',
    ],
  },
  {
    title: 'Mothers',
    aliases: 'mother, mom, moms, mum, motherhood, Mother’s Day',
    keyPassages: `
      Prov 31:25-31; Exod 20:12; Isa 66:13; Prov 1:8-9; Isa 49:15; 2Tim 1:5; Prov 6:20; Prov 23:22-25; Ps 139:13-14;
      Eph 6:1-3; Ps 127:3; Prov 22:6; Titus 2:3-5; Gen 3:20; Ps 113:9; 1Sam 1:27-28; Luke 2:51; John 19:26-27;
      Deut 6:6-7; John 16:21; Luke 1:46-48`,
    navesEntries: ['Mother', 'Parents > Parental affection exemplified by', 'Parents > Other passages'],
  },
  {
    title: 'Fathers',
    aliases: 'dad, dads, fatherhood, Father’s Day, being a father',
    keyPassages: `
      Eph 6:4; Ps 103:13; Prov 22:6; Col 3:21; Prov 20:7; Prov 23:22-24; Prov 3:11-12; Exod 20:12; Ps 127:3-5;
      Deut 6:6-9; Josh 24:15; Luke 15:20; Heb 12:7; 1Tim 5:8; Prov 17:6; Gen 18:19; Prov 13:24; Deut 1:31;
      1Thess 2:11-12; Mal 4:6; Prov 14:26; Prov 4:1; Ps 68:5; Matt 7:9-11`,
    navesEntries: ['Parents > Other passages', 'God > Fatherhood of God'],
  },
  {
    title: 'Friendship',
    aliases: 'friend, friends, friendships, best friend, true friends, companionship, companions',
    keyPassages: `
      Prov 18:24; Prov 17:17; John 15:12-15; Prov 27:17; Eccl 4:9-12; 1Cor 15:33; Prov 27:9-10; Prov 27:5-6;
      Prov 13:20; 1Thess 5:11; Prov 22:24-25; Job 6:14; Prov 17:9; Prov 16:28; Rom 12:10; 1Sam 18:1-3; 1Pet 4:8-10;
      Col 3:12-14; Luke 6:31; Heb 10:24-25; Ruth 1:16-17; Job 2:11; Jas 4:4; Gal 6:2`,
    navesEntries: ['Friendship', 'Friends', 'Fellowship > Of the righteous'],
  },
  {
    title: 'Dating',
    aliases: `
      relationships, relationship, boyfriend, girlfriend, courtship, romance, finding a spouse, soulmate,
      unequally yoked`,
    keyPassages: `
      2Cor 6:14-15; 1Cor 13:4-7; 1Cor 15:33; 2Tim 2:22; 1Cor 6:18-20; Prov 4:23; Gen 2:18; Prov 18:22; 1Thess 4:3-5;
      Heb 13:4; Song 2:7; Gen 2:24; Eph 4:2-3; 1Pet 4:8; Eccl 4:9-12; Prov 31:30; Amos 3:3; Ps 37:4; Prov 19:14;
      1Tim 5:1-2; Eph 5:25; Prov 27:17; Prov 17:17; Matt 6:33; 1Thess 5:11`,
    navesEntries: ['Chastity', 'Marriage > Other passages', 'Love > Of man for man'],
  },
  {
    title: 'Singleness',
    aliases: 'single, unmarried, celibacy, celibate',
    keyPassages: `
      1Cor 7:32-35; 1Cor 7:7-9; Matt 19:10-12; 1Cor 7:17; Isa 54:5; Ps 37:4; Matt 6:33; Gen 2:18; 1Cor 7:27-28;
      Prov 3:5-6; Jer 29:11; Song 3:5; 2Cor 6:14; Phil 4:11-13; Ps 68:6; Isa 56:4-5; Ps 84:11; Ps 27:14;
      1Cor 7:39-40; Matt 22:30`,
    navesEntries: ['Celibacy', 'Continence', 'Contentment'],
  },
  {
    title: 'Divorce',
    aliases: 'divorced, divorcing, remarriage, remarry, separation, divorce and remarriage',
    keyPassages: `
      Matt 19:3-9; Matt 5:31-32; Mal 2:14-16; 1Cor 7:10-16; Luke 16:18; Mark 10:2-12; Rom 7:2-3; Deut 24:1-4;
      1Cor 7:39; Heb 13:4; Gen 2:24; 1Cor 7:27; Eph 5:33; Jer 3:8; Isa 54:5-6; Ps 34:18`,
    navesEntries: ['Divorce', 'Marriage > Other passages'],
  },
  {
    title: 'Sex and purity',
    aliases: `
      sex, sexuality, sexual purity, purity, sexual immorality, sexual sin, sex before marriage, premarital sex,
      fornication, virginity, chastity, intimacy`,
    keyPassages: `
      1Cor 6:18-20; Heb 13:4; 1Thess 4:3-7; 1Cor 7:2-5; Matt 5:27-28; Gen 2:24-25; Eph 5:3-5; Gal 5:19-21; Col 3:5;
      Prov 5:18-19; Matt 5:8; Ps 119:9; Ps 51:10; 2Tim 2:22; 1Cor 6:9-11; 1Cor 7:8-9; 1Tim 4:12; Phil 4:8; 1Cor 6:13;
      Exod 20:14; Rom 13:13-14; 1Cor 10:13; Song 8:4; 1John 3:3`,
    navesEntries: ['Chastity', 'Purity', 'Continence', 'Lasciviousness'],
  },
  {
    title: 'Adultery',
    aliases: 'affair, cheating, cheating spouse, adulterer, adulterous, unfaithful spouse',
    keyPassages: `
      Exod 20:14; Matt 5:27-28; Heb 13:4; Prov 6:32; Matt 19:9; 1Cor 6:18; Luke 16:18; 1Cor 6:9-11; John 8:3-11;
      Matt 5:32; Lev 20:10; Prov 6:27-29; Mark 7:21-23; Gal 5:19; Mark 10:11-12; Prov 5:18-21; Rom 7:2-3; Matt 15:19;
      Deut 5:18; Jas 4:4; 1Thess 4:3-5; Ps 51:1-2; 1John 1:9`,
    navesEntries: ['Adultery'],
  },
  {
    title: 'Conflict',
    aliases: `
      conflicts, conflict resolution, arguing, argument, quarrel, quarreling, disagreement, fighting, reconciliation,
      reconcile, peacemaking, peacemakers`,
    keyPassages: `
      Matt 18:15-17; Prov 15:1; Matt 5:23-24; Rom 12:17-21; Col 3:13; Eph 4:31-32; Jas 1:19-20; Matt 5:9; Jas 4:1-2;
      Eph 4:26; Phil 2:3-4; 2Tim 2:23-25; Luke 17:3-4; Matt 7:3-5; Prov 17:14; 2Cor 5:18-20; Prov 20:3; Gal 6:1;
      Heb 12:14; 1Pet 3:8-9; Prov 15:18; Rom 5:10; Lev 19:18; Phil 2:14; Prov 16:7`,
    navesEntries: ['Peace > Social', 'Reconciliation', 'Strife'],
  },
  {
    title: 'Enemies',
    aliases: `
      enemy, love your enemies, loving your enemies, revenge, vengeance, retaliation, difficult people,
      turn the other cheek`,
    keyPassages: `
      Matt 5:43-48; Rom 12:17-21; Luke 6:27-29; Prov 25:21-22; Prov 24:17-18; 1Pet 3:9; Matt 5:38-39; Rom 12:14;
      Lev 19:18; Luke 6:35; Prov 20:22; Prov 16:7; 1Thess 5:15; Prov 24:29; Deut 32:35; Ps 23:5; Luke 23:34;
      Exod 23:4-5; 1Pet 2:23; Deut 31:6; Heb 10:30; Acts 7:60; Deut 20:4`,
    navesEntries: ['Enemy', 'Good for evil', 'Retaliation', 'Revenge'],
  },
  {
    title: 'Kindness',
    aliases: 'kind, be kind, kindhearted, compassion, compassionate, empathy, caring, gentleness, gentle',
    keyPassages: `
      Eph 4:32; Col 3:12-13; Luke 6:35-36; Prov 11:17; Gal 5:22-23; Prov 31:26; 1Cor 13:4; Mic 6:8; Gal 6:9-10;
      1Pet 3:8-9; Prov 19:17; 1John 3:17-18; Zech 7:9-10; Prov 21:21; Luke 6:31; Rom 12:10; Heb 13:2; Prov 3:3;
      Prov 16:24; Matt 9:36; Rom 2:4; Titus 3:2-5; Luke 10:33-34; Rom 12:15; Gal 6:2`,
    navesEntries: ['Kindness', 'Gentleness', 'Sympathy', 'Jesus, the Christ > Compassion of Jesus'],
  },
  {
    title: 'Community',
    aliases: `
      fellowship, unity, togetherness, belonging, one another, teamwork, working together, going to church,
      church attendance, body of Christ`,
    keyPassages: `
      Heb 10:24-25; Acts 2:42-47; Ps 133:1; Matt 18:20; 1Cor 1:10; Gal 6:2; 1John 1:7; Rom 12:4-5; Eccl 4:9-12;
      Eph 4:2-6; Prov 27:17; 1Pet 3:8; Col 3:13-16; 1Cor 12:25-27; Phil 2:1-2; John 17:20-23; Rom 12:16; 1Thess 5:11;
      1Thess 5:14; 1Cor 12:12-14; 2Cor 13:11; Gal 3:28; Acts 4:32; 1John 1:3; Rom 15:5-7`,
    navesEntries: ['Unity', 'Fellowship > Of the righteous', 'Fraternity', 'Fellowship'],
  },
  {
    title: 'Judging others',
    aliases: 'judging, judge not, do not judge, judgmental, criticism, criticizing',
    keyPassages: `
      Matt 7:1-5; Luke 6:37; John 7:24; Jas 4:11-12; Rom 2:1-3; Rom 14:10-13; John 8:7; Rom 14:1-4; Luke 6:41-42;
      Gal 6:1; 1Cor 4:5; Eph 4:29; 1Sam 16:7; Jas 2:12-13; 1Cor 5:12-13; Prov 31:9; Lev 19:15; Titus 3:2; John 3:17;
      Matt 18:15`,
    navesEntries: ['Uncharitableness', 'Charitableness'],
  },
  {
    title: 'Hospitality',
    aliases: 'hospitable, welcoming, guests, immigrants, immigration, refugees, foreigners',
    keyPassages: `
      Heb 13:1-2; 1Pet 4:8-9; Rom 12:13; Lev 19:33-34; Matt 25:34-40; Titus 1:8; Luke 14:12-14; 1Tim 5:10; 1Tim 3:2;
      Deut 10:18-19; Rom 15:7; Isa 58:7; Acts 28:2; 3John 1:5-8; Exod 22:21; Gen 18:2-5; Matt 10:40-42; Acts 16:15;
      Luke 10:38; Zech 7:9-10; Exod 23:9; Deut 27:19; Jer 22:3`,
    navesEntries: ['Hospitality', 'Strangers', 'Aliens'],
  },
];
