// Each package stands on y = 232 of a 400 x 300 canvas, and fits a square crop of its centre.

const LABEL_COLOR = '#FFFBF2';
const HIGHLIGHT = 'fill="#FFF" opacity=".28"';
const SHADE = 'fill="#000" opacity=".18"';

/** Draws a leaf emblem above two lines of print, centred on `y`. */
function drawEmblem(y: number, scale: number): string {
  return `<g transform="translate(200 ${y}) scale(${scale})">
    <circle cy="-11" r="15"/>
    <path d="M-7-4c-2-10 5-15 14-15 1 9-4 16-14 15z" fill="${LABEL_COLOR}"/>
    <rect x="-22" y="11" width="44" height="5" rx="2.5" fill="#334155"/>
    <rect x="-13" y="20" width="26" height="4" rx="2" fill="#B6C0CE"/>
  </g>`;
}

const PACKAGE_SHAPES = {
  bag: `<path d="M150 78h100l12 142q1 12-12 12H150q-13 0-12-12z"/>
    <path d="M236 78h14l12 142q1 12-12 12h-6z" ${SHADE}/>
    <rect x="146" y="64" width="108" height="20" rx="4"/>
    <rect x="146" y="64" width="108" height="20" rx="4" ${HIGHLIGHT}/>
    <rect x="164" y="118" width="72" height="84" rx="10" fill="${LABEL_COLOR}"/>
    ${drawEmblem(161, 1.1)}`,
  jar: `<rect x="156" y="90" width="88" height="20"/>
    <rect x="141" y="103" width="118" height="129" rx="26"/>
    <rect x="151" y="114" width="9" height="106" rx="4.5" ${HIGHLIGHT}/>
    <rect x="149" y="72" width="102" height="25" rx="7" fill="#D9AE58"/>
    <rect x="157" y="78" width="36" height="5" rx="2.5" ${HIGHLIGHT}/>
    <rect x="165" y="133" width="70" height="72" rx="10" fill="${LABEL_COLOR}"/>
    ${drawEmblem(170, 1)}`,
  bottle: `<path d="M188 72h24v30c0 16 23 20 23 44v74q0 12-12 12h-46q-12 0-12-12v-74c0-24 23-28 23-44z"/>
    <rect x="172" y="136" width="7" height="88" rx="3.5" ${HIGHLIGHT}/>
    <rect x="185" y="56" width="30" height="26" rx="5" fill="#334155"/>
    <rect x="165" y="152" width="70" height="62" fill="${LABEL_COLOR}"/>
    ${drawEmblem(184, 0.9)}`,
  box: `<path d="M135 92l20-18h124v140l-20 18H135z"/>
    <path d="M135 92l20-18h124l-20 18z" ${HIGHLIGHT}/>
    <path d="M259 92l20-18v140l-20 18z" ${SHADE}/>
    <g transform="translate(-3)">
      <circle cx="200" cy="162" r="47" fill="${LABEL_COLOR}"/>${drawEmblem(162, 1.1)}
    </g>`,
  tin: `<rect x="146" y="86" width="108" height="146" rx="10"/>
    <rect x="234" y="92" width="20" height="134" ${SHADE}/>
    <rect x="142" y="72" width="116" height="24" rx="7" fill="#A8B3C4"/>
    <rect x="142" y="222" width="116" height="10" rx="5" fill="#A8B3C4"/>
    <path d="M166 204v-56a34 34 0 0 1 68 0v56z" fill="${LABEL_COLOR}"/>
    ${drawEmblem(164, 1.05)}`,
  basket: `<path d="M146 160c0-118 108-118 108 0" fill="none" stroke="#8A5A2B" stroke-width="9"/>
    <path d="M166 160v-36l7-12V94h14v18l7 12v36z" fill="#3F7D3A"/>
    <rect x="202" y="124" width="38" height="40" rx="8" fill="#C2264B"/>
    <rect x="204" y="115" width="34" height="11" rx="4" fill="#D9AE58"/>
    <path d="M130 158h140l-12 64q-2 10-12 10h-92q-10 0-12-10z"/>
    <rect x="124" y="150" width="152" height="16" rx="8" fill="#8A5A2B"/>
    <path d="M135 182h130v5H135zM139 204h122v5H139z" ${SHADE}/>`,
  tote: `<path d="M170 120c0-72 60-72 60 0" fill="none" stroke="#8A5A2B" stroke-width="8"/>
    <path d="M140 114h120l5 108q0 10-10 10H145q-10 0-10-10z"/>
    <path d="M140 114h120v10H140z" ${SHADE}/>
    <circle cx="200" cy="177" r="38" fill="${LABEL_COLOR}"/>${drawEmblem(177, 0.9)}`,
};

export type PackageShape = keyof typeof PACKAGE_SHAPES;

/** Returns an SVG document of a package in `color` on a tint of that colour. */
export function drawPackage(shape: PackageShape, color: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="560" height="420" viewBox="33 22 334 250.5" fill="${color}">
    <rect width="400" height="300" fill="#FFF"/>
    <rect width="400" height="300" opacity=".22"/>
    <circle cx="200" cy="148" r="98" fill="#FFF" opacity=".4"/>
    <ellipse cx="200" cy="233" rx="80" ry="7" fill="#000" opacity=".1"/>
    ${PACKAGE_SHAPES[shape]}
  </svg>`;
}
