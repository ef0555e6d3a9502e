import { expect, test } from 'vitest';
import { airlineByIcao } from './airlines';

test.each([
  ['ITY', 'ITA Airways'],
  ['EJU', 'easyJet Europe'],
  ['WUK', 'Wizz Air UK'],
  ['RUK', 'Ryanair UK'],
  ['MXY', 'Breeze Airways'],
  ['VXP', 'Avelo Airlines'],
  ['NOZ', 'Norwegian'],
  ['AKJ', 'Akasa Air'],
  ['SHT', 'British Airways Shuttle'],
  ['EFW', 'BA Euroflyer'],
  ['EAI', 'Emerald Airlines'],
  ['TUI', 'TUIfly'],
  ['CXI', 'Corendon Airlines Europe'],
  ['MAC', 'Air Arabia Maroc'],
  ['RYS', 'Buzz'],
  ['OCN', 'Discover Airlines'],
  ['ROU', 'Air Canada Rouge'],
  ['APJ', 'Peach Aviation'],
  ['JAT', 'JetSmart'],
  ['FAD', 'Flyadeal'],
  ['BOX', 'AeroLogic'],
  ['PTR', 'Porter Airlines'],
  ['EZS', 'easyJet Switzerland'],
  ['WMT', 'Wizz Air Malta'],
  ['BEL', 'Brussels Airlines'],
  ['EDV', 'Endeavor Air'],
  ['QLK', 'QantasLink'],
  ['NJE', 'NetJets Europe'],
  ['TOM', 'TUI Airways'],
  ['JAF', 'TUI fly Belgium'],
  ['TFL', 'TUI fly Netherlands'],
  ['TVS', 'Smartwings'],
  ['FDX', 'FedEx'],
  ['UPS', 'UPS'],
])('%s, which OpenFlights lacks or misnames, is %s', (icao, name) => {
  expect(airlineByIcao(icao).name).toBe(name);
});

test('a prefix that has passed to an unknown owner names nobody', () => {
  expect(airlineByIcao('LFA')).toBeNull();
});

test('a company suffix is not taken for the radio word', () => {
  expect(airlineByIcao('ASA').callsignWord).toBe('ALASKA');
});
