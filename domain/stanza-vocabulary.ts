/** A `pre-chorus` belongs to the verse before it, so a repeated chorus comes after both. */
export type StanzaRole = 'chorus' | 'pre-chorus' | 'verse' | 'other';

function splitWords(...groups: string[]): string[] {
  return groups.flatMap((group) => group.split(', '));
}

/** Labels of parts that usually have no words. */
export const INSTRUMENTAL_WORDS = splitWords(
  'intro, interlude, instrumental, vorspiel, zwischenspiel, interludio, вступление, проигрыш'
);

/**
 * Label words in lowercase. Books often label in a language other than their own, so every word
 * applies to every hymn. Spellings without diacritics are listed where typists use them.
 */
export const LABEL_WORDS: Record<StanzaRole, string[]> = {
  chorus: splitWords(
    // Abbreviations
    'cho, chor, ref, refr, rfr, r, ℟, rit, estr, omkv, kv, прип, пр',
    // Germanic and Celtic
    'chorus, refrain, response, antiphon, kehrvers, kehrreim, refrein, koor, keervers',
    'refräng, kör, omkväde, refreng, kor, omkved, omkvæd, viðlag, cytgan, byrdwn, curfá, sèist',
    // Romance
    'coro, côro, estribillo, antífona, refrão, refrao, estribilho, chœur, choeur, ritornello',
    'tornada, refren, rekantaĵo',
    // Slavic
    'припев, приспів, прыпеў, припјев, рефрен, хор, refrén, pripjev, pripev, odpev',
    // Other European and Caucasian
    'kertosäe, kerto, kuoro, refrään, piedziedājums, priegiesmis, priedainis, kórus, refreni',
    'επωδός, επωδος, ρεφρέν, ρεφρεν, կրկներգ, მისამღერი',
    // Turkic and Mongolian
    'nakarat, nəqərat, naqarot, қайырмасы, кайырма, дахилт',
    // Arabic, Persian, Urdu and Hebrew
    'قرار, القرار, لازمة, اللازمة, برگردان, بندگردان, همسرایان, همخوان, کورس, פזמון, פזמון חוזר',
    // South Asian
    'कोरस, टेक, ध्रुवपद, धृ, ধুয়া, কোরাস, ટેક, ਕੋਰਸ, பல்லவி, పల్లవి, ಪಲ್ಲವಿ, പല്ലവി, pallavi',
    // East Asian
    '副歌, 副, 復, 复, 复歌, 復歌, 和, 疊句, 叠句, 후렴, おりかえし, 折り返し, くりかえし, コーラス, サビ',
    // Southeast Asian and Pacific. Vietnamese is often typed with an eth in place of its own Đ.
    'điệp khúc, diep khuc, đk, ðk, đ.k, dk, đáp, đáp ca, koro, korus, reff, ulangan, thunawn',
    'ร้องรับ, สร้อย, ထပ်ဆို, បន្ទរ, tali, korihi',
    // African
    'kiitikio, kibwagizo, kipokeo, pambio, nnyeso, nnyesoɔ, gusubiramo, inyikirizo, ekiddibwamu',
    'pušulošo, pusuloso, khorase, ikhorasi, impinda, korasi, kolasi, ègbè, egbe, amshi',
    "isan’andininy, isan'andininy, fiverenana, አዝማች, አዝ"
  ),
  'pre-chorus': splitWords(
    'pre-chorus, prechorus, pre chorus, pre-coro, precoro, pré-refrão, pré-refrain, pre-refrain',
    'pre-ritornello, предприпев, அனுபல்லவி, అనుపల్లవి, ಅನುಪಲ್ಲವಿ, അനുപല്ലവി, anupallavi'
  ),
  verse: splitWords(
    'verse, stanza, vers, strophe, couplet, verso, estrofa, estrofe, strofa, strofe, zwrotka',
    'sloka, säkeistö, куплет, bait, ayat, ubeti, phiên khúc, tiểu khúc, pk, tk, 主歌, بند',
    'சரணம், சரணங்கள், చరణం, ಚರಣ, ചരണം, solo, duo, duet, xướng'
  ),
  other: splitWords(
    'bridge, coda, ending, outro, tag, vamp, descant, brücke, schluss, brug, brygga',
    'puente, ponte, pont, final, finale, mostek, zakończenie, бридж, мост, кода, окончание',
    'kết, 桥段, 橋段, 尾声, 尾聲, 브릿지',
    ...INSTRUMENTAL_WORDS
  ),
};

/** Words beside a label word, keyed by the index that they give it: "Second chorus" is chorus 2. */
export const QUALIFIER_WORDS: Record<string, string[]> = {
  '': splitWords('repeat, repetir, repite, se repite'),
  '1': splitWords('first, 1st, erster, primer, primeiro, premier, 1er'),
  '2': splitWords('second, 2nd, zweiter, segundo, deuxième'),
  last: splitWords('last, final, letzter, último, ultimo, dernier, последний'),
};

/** A closing stanza of only these words is not counted as a verse. */
export const ACCLAMATION_WORDS = splitWords(
  'amen, amén, amém, aamen, amin, amina, аминь, амінь, αμήν, آمین, آمين, אמן, 阿們, 阿们, 阿门, 아멘',
  'アーメン, alleluia, alléluia, hallelujah, halleluja, haleluya, aleluya, aleluia, аллилуйя'
);
