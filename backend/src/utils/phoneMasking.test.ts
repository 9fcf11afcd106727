import { describe, expect, it } from 'vitest';

import { maskPhoneNumbers } from './phoneMasking';

describe('maskPhoneNumbers', () => {
  it.each([
    '081234567890',
    '0812345678',
    '0812345678901',
    '81234567890',
    '6281234567890',
    '006281234567890',
    '+6281234567890',
    '+62 812-3456-7890',
    '+62 0812 3456 7890',
    '+62 (0) 812 3456 7890',
    '(+62) 812 3456 7890',
    '(0812) 3456.7890',
    '0812 - 3456 - 7890',
    '0812–3456–7890',
    '0812/3456/7890',
    '0812.3456.7000',
    '081.234.567.000',
    '812 3400 5000',
    '08.12.34.56.78.90',
    '08-12-10-56-78-90',
    '0 8 1 2 3 4 5 6 7 8 9 0',
    '0812\n3456\n7890',
    '0812\u200e3456\u00a07890',
    '(031) 555-1234',
    '0215551234',
    '+60123456789',
  ])('replaces %j with the alias', (phone) => {
    expect(maskPhoneNumbers(`WA ${phone}, ya`, 'Sari')).toBe('WA [Sari], ya');
  });

  it.each([
    ['wa081234567890ya', 'wa[Sari]ya'],
    ['https://wa.me/6281234567890', 'https://wa.me/[Sari]'],
    ['Ibu (081234567890)', 'Ibu ([Sari])'],
    ['081234567890 081298765432', '[Sari] [Sari]'],
    ['0812 3456 7890 / 0812 9876 5432', '[Sari] / [Sari]'],
    ['No. 81 RT 03 0812 3456 7890', 'No. 81 RT 03 [Sari]'],
    ['Rp 13.000 081234567890', 'Rp 13.000 [Sari]'],
    ['jam 08.15 0812 3456 7890', 'jam 08.15 [Sari]'],
  ])('replaces only the phone numbers in %j', (text, expectedText) => {
    expect(maskPhoneNumbers(text, 'Sari')).toBe(expectedText);
  });

  it.each([
    'Rp 13.000',
    'Rp1,250,000',
    'Rp 812.500.000',
    '85000 - 100000',
    '62.500 - 100.000',
    '10.000 + 125.000 - 13.000',
    'Jl. Melati No. 81, RT 008/RW 012, Surabaya 60285',
    'RT 03/05 60285',
    'L 4821 AB',
    'B 8123 XYZ',
    '08-12-2027 08.30',
    '08/12/27 08:30',
    '2027-08-12 08:30',
    '08.15 - 08.45 - 09.15',
    'resi JP1234567890',
    'NISN 0081234567',
    '-7.281234, 112.761234',
  ])('leaves %j unchanged', (text) => {
    expect(maskPhoneNumbers(text, 'Sari')).toBe(text);
  });

  it('inserts an alias with a replacement pattern literally', () => {
    expect(maskPhoneNumbers('081234567890', '$&')).toBe('[$&]');
  });
});
