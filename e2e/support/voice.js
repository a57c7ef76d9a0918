/** Gives the page a speech engine with these `voices`. What it says goes to `window.spoken`. */
const addSpeech = (page, voices) =>
  page.addInitScript(given => {
    window.voices = given;
    window.spoken = [];
    window.SpeechSynthesisUtterance = class {};
    Object.assign(speechSynthesis, {
      getVoices: () => window.voices,
      speak: ({text}) => window.spoken.push(text),
    });
  }, voices);

module.exports = {addSpeech};
