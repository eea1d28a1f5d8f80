import { corners, type Spot } from '../grid';

export interface Stop {
  id: string;
  name: string;
  /** On a main road. */
  spot: Spot;
}

const STOP_LIST = `
  Marktplatz 0,0; Spitalgasse 0,2.5; Stadtpark 0,5; Kino Capitol 0,7.5; Hauptbahnhof 0,10;
  Alte Brücke 0,-5; Lutherkirche 0,-7.5; Südplatz 0,-10; Pestalozzischule 0,-13.5; Südfriedhof 0,-17;
  Theater 2,0; Osttor 4.5,0; Berliner Platz 7,0; Stadtwerke 10,0; Ach-Center 13,0; Alte Ziegelei 16,0;
  Betriebshof 19,3; Zeppelinallee 22.5,3; Technologiepark 26,3;
  Westtor -4,0; Stadthalle -6,0; Kaiserplatz -8,0; Westpark -11.5,0; Feuerwache -15,0; Westend -18,0;
  Amtsgericht -6,4; Goetheplatz -8,6; Gymnasium -11,6; Alte Kaserne -14,6.5; Westbahnhof -14,10;
  Eisenbahnersiedlung -14,13.5; Wasserturm -11,14; Finanzamt -8,3; Hauptpost -4,10; Arbeitsagentur -8,10;
  Brauerei -8,13; Nordfriedhof -5,17; Nordplatz 0,17; Hallenbad 4,17; Europaplatz 7,14;
  Güterhalle 4,10; Messe 7,10; Polizeipräsidium 7,7.5; Schillerplatz 7,5; Musikschule 7,2.5;
  Rosengarten 5,3; Berufsschule 9.5,7.5; Ostbahnhof 12,10;
  Friedensbrücke 7,-2.5; Ruderclub 7,-6.5; Jugendherberge 3.5,-10; Alte Spinnerei -4,-10;
  Gerberplatz -7,-8; Westbrücke -8,-2.5; Lohmühle -10,-11; Gerberau -13.5,-12; Freibad -17,-12;
  Achwiesen 9,-11; Stadion 13,-12; Sportpark 17,-12;
  Weinbergweg 0,19.5; Burgstaffel 0,22; Sonnenberg -3,25; Tierpark -7,26;
  Christuskirche 9.5,16.5; Studentendorf 12,19; Gartenstadt Mitte 14,21; Universitätsklinik 14,25;
  Klinikum 10,25; Kleingärten 17,21; Gartenstadt Bahnhof 20,21; Am Forst 24,21;
  Botanischer Garten 14,28; Sternwarte 16,34; Campus 21,36; Mensa 24,36; Forschungszentrum 27,36;
  Aussiedlerhöfe -25,4; Weiler Schule -31,10; Weiler Bahnhof -34,10; Weiler Kelter -37.5,10;
  Eschenau Sportplatz -52,10; Eschenau Bahnhof -56,10; Eschenau Rathaus -59.5,10;
  Flugplatz 35,3; Mühlhausen Mühle 44.5,10; Mühlhausen Bahnhof 48,10; Mühlhausen Kirche 51.5,10;
  Birkenfeld Süd 20,49; Birkenfeld Bahnhof 20,52; Birkenfeld Schule 20,55.5;
  Waldheim Forsthaus 20,66.5; Waldheim 20,70; Waldheim Therme 20,73.5;
  Gut Neuhof 0,-23; Talheim Brunnen -8,-33; Talheim Kirche -8,-36.5; Steinbruch -8,-47;
  Steinbach Schule -8,-54; Steinbach Dorfplatz -8,-57.5;
  Reiterhof 27,-15; Rosenau Mitte 38,-24; Rosenau Strandbad 42,-24;
  Unterried 48,22; Oberried Kirche 48,30; Oberried Sägewerk 48,33; Hohenbuch 40,36;
  Gärtnerei -21.5,0.5; Römerhof -45,7; Eschenau Gewerbegebiet -49,7; Wertstoffhof 30,3; Kreuzeiche 40,6;
  Waldspielplatz 18,42; Jagdhaus 17,61; Talheim Sportheim -5,-29; Kläranlage 21,-12;
  Rosenau Campingplatz 34,-22; Drei Linden 34,36;
  Seestadt 140,10; Bergen -130,10`;

const NOT_STEP_FREE = ['Burgstaffel', 'Westbahnhof', 'Alte Brücke', 'Weiler Kelter', 'Steinbruch'];
const NOT_SURVEYED = ['Aussiedlerhöfe', 'Gut Neuhof', 'Reiterhof', 'Unterried', 'Hohenbuch'];

function idOf(name: string): string {
  const plain = name.toLowerCase().normalize('NFD').replaceAll('\u0308', 'e').replaceAll('ß', 'ss');
  return plain.replaceAll(' ', '-');
}

export const STOPS: Stop[] = STOP_LIST.split(';').map(entry => {
  const cut = entry.lastIndexOf(' ');
  const name = entry.slice(0, cut).trim();
  return { id: idOf(name), name, spot: corners(entry.slice(cut + 1))[0] };
});

export function stopNamed(name: string): Stop {
  const stop = STOPS.find(candidate => candidate.name === name);
  if (!stop) throw new Error(`The demo region has no stop named ${name}.`);
  return stop;
}

export function isStepFree({ name }: Stop): boolean | null {
  return NOT_SURVEYED.includes(name) ? null : !NOT_STEP_FREE.includes(name);
}
