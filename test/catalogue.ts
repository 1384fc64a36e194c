// A small invented YKS catalogue with one program for each situation that the tests need.
export const HEADER =
  'exam,code,scoreType,name,faculty,institution,institutionType,city,year,quota,placed,minScore,maxScore,baseRank,rankLimit';

/** A program's rows: base ranks from 2025 backward, then its 2026 quota. */
export function rowsOf(code, ranks, more = {}) {
  const {
    exam = 'YKS',
    type = 'SAY',
    name = `Program ${code}`,
    place = 'DENEME ÜNİVERSİTESİ,state,ANKARA',
  } = more;
  const { quota = 60, rankLimit = '' } = more;
  const head = `${exam},${code},${type},${name},Fen Fakültesi,${place}`;
  return [
    ...ranks.map((rank, age) => `${head},${2025 - age},60,60,${450.12345 - age},${470 - age},${rank},`),
    `${head},2026,${quota},,,,,${rankLimit}`,
  ];
}

export const FILLERS = Array.from({ length: 45 }, (_, index) => `YKS-F${index + 1}`);

export const CATALOGUE = [
  HEADER,
  ...rowsOf('CENG', [40000, 38000, 36000, 30000], {
    name: 'Bilgisayar Mühendisliği (İngilizce)',
    place: 'ÖRNEK TEKNİK ÜNİVERSİTESİ (İSTANBUL),state,İSTANBUL',
  }),
  ...['Burslu', '%50 İndirimli', 'Ücretli'].flatMap((fee, index) =>
    rowsOf(`FEE${index + 1}`, [10000 * 3 ** index], {
      name: `Yazılım Mühendisliği (İngilizce) (Uluslararası Ortak Lisans Programı) (${fee})`,
      place: 'MASAL VAKIF BİLİM VE TEKNOLOJİ ÜNİVERSİTESİ (İZMİR),foundation,İZMİR',
    }),
  ),
  ...rowsOf('PSY', [20000, 21000], {
    type: 'EA',
    name: 'Psikoloji',
    place: 'IĞDIR ÖRNEK ÜNİVERSİTESİ,state,IĞDIR',
  }),
  ...rowsOf('TWO', [40000, 38000]),
  ...rowsOf('MED', [64000], { name: 'Tıp', rankLimit: 50000 }),
  ...rowsOf('ZERO', [90000], { quota: 0 }),
  ...rowsOf('NEW', []),
  'YKS,HALF,SAY,Fizik,,DENEME ÜNİVERSİTESİ,state,AĞRI,2024,108,116,439.82656,458.06952,46255,',
  'YKS,HALF,SAY,Fizik,,DENEME ÜNİVERSİTESİ,state,AĞRI,2025,62,15,445.98195,--,Dolmadı,',
  'YKS,HALF,SAY,Fizik,,DENEME ÜNİVERSİTESİ,state,AĞRI,2026,42,,,,,',
  'YKS,OLD,SAY,Kapanan Program,,DENEME ÜNİVERSİTESİ,state,ANKARA,2025,10,10,400,410,99000,',
  ...FILLERS.flatMap((id, index) =>
    rowsOf(id.slice(4), [50000 + 1000 * index], { name: `Kimya ${index + 1}` }),
  ),
  '',
].join('\n');
