import { describe, expect, it } from 'vitest';

import { dateReader, instantReader, readTime } from './dates';

const readDate = (text, settings) => dateReader(settings)(text);
const readInstant = (text, settings) => instantReader(settings)(text);

describe('dates', () => {
  it.each([
    ['2027/4/3', undefined],
    ['20270403', undefined],
    ['2027-04-03 00:00:00', undefined],
    ['3 April 2027', undefined],
    ['3-Apr-27', undefined],
    ['Apr 3, 2027', undefined],
    ['03/04/2027', 'dmy'],
    ['3.4.27', 'dmy'],
    ['4/3/2027', 'mdy'],
    ['27-04-03', 'ymd'],
  ])('reads %s', (text, dateOrder) => {
    expect(readDate(text, { dateOrder })).toBe('2027-04-03');
  });

  it('needs no order where only one reading is a date', () => {
    expect(readDate('25/04/2027', {})).toBe('2027-04-25');
  });

  it.each([
    ['03/04/2027', undefined, 'could be 2027-04-03 or 2027-03-04. State the date order'],
    ['25/04/27', undefined, 'State the date order'],
    ['04/25/2027', 'dmy', 'is not a date in dmy order'],
    ['2027-02-30', undefined, 'is not a date'],
    ['46480', undefined, 'is not a date'],
  ])('refuses %s', (text, dateOrder, message) => {
    expect(() => readDate(text, { dateOrder })).toThrow(message);
  });
});

describe('a column of dates', () => {
  it('may mix one order with dates that need none', () => {
    const dates = ['13/10/2026', '2026-10-14', '15 Oct 2026', '11/11/2026', '16.11.2026'];
    expect(dates.map(dateReader({})).map((date) => date.slice(5))).toEqual([
      '10-13',
      '10-14',
      '10-15',
      '11-11',
      '11-16',
    ]);
  });

  it.each([dateReader, instantReader])('cannot have two orders', (reader) => {
    const read = reader({ timeZone: 'Europe/London' });
    read('13/10/2026');
    expect(() => read('10/14/2026')).toThrow('mdy order, but "13/10/2026" above it is in dmy');
  });
});

describe('times', () => {
  it.each([
    ['8:30', '08:30'],
    ['08:30:00', '08:30'],
    ['8.30', '08:30'],
    ['1:15 PM', '13:15'],
    ['12:05 a.m.', '00:05'],
    ['12pm', '12:00'],
  ])('reads %s', (text, time) => {
    expect(readTime(text)).toBe(time);
  });

  it.each(['8', '8.3', '24:00', '8:60', '13:00 pm', '0.354', '0.35'])('refuses %s', (text) => {
    expect(() => readTime(text)).toThrow('is not a time');
  });
});

describe('instants', () => {
  it.each([
    ['2027-01-11 15:10', 'Asia/Kolkata', '2027-01-11T09:40:00Z'],
    ['11 Jan 2027', 'Europe/London', '2027-01-11T12:00:00Z'],
    ['2027-03-14 3:30 AM', 'America/New_York', '2027-03-14T07:30:00Z'],
    ['2027-03-14 1:30 AM', 'America/New_York', '2027-03-14T06:30:00Z'],
    ['2027-01-11 15:10:00 +01:00', null, '2027-01-11T14:10:00Z'],
  ])('reads %s in %s', (text, timeZone, instant) => {
    expect(Date.parse(readInstant(text, { timeZone }))).toBe(Date.parse(instant));
  });

  it("never falls back on this machine's time zone", () => {
    expect(() => readInstant('2027-01-11 15:10', {})).toThrow('has no UTC offset');
  });
});
