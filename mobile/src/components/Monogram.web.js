const escapeXml = (text) => text.replace(/[<&]/g, (character) => `&#${character.charCodeAt(0)};`);

/** An image instead of text, so that the letter is not part of a control's visible label or of copied text. */
export default function Monogram({ letter, fontSize, color }) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 40 40"><text x="20" y="27" text-anchor="middle"
    fill="${color}" style="font: 700 20px Roboto, system-ui, sans-serif">${escapeXml(letter)}</text></svg>`;
  const source = `data:image/svg+xml,${encodeURIComponent(svg)}`;
  return <img alt="" draggable={false} src={source} width={fontSize * 2} height={fontSize * 2} />;
}
