from deskline.voicemail.transcription.http_transcriber import HttpTranscriber
from deskline.voicemail.transcription.pocketsphinx_transcriber import PocketSphinxTranscriber
from deskline.voicemail.transcription.settings import SpeechServerSettings
from deskline.voicemail.transcription.transcriber import Transcriber


def create_transcriber(settings: SpeechServerSettings) -> Transcriber:
    return HttpTranscriber(settings) if settings.url else PocketSphinxTranscriber()
