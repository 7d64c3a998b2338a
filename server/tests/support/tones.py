import numpy as np

from dev.media.samples import SAMPLE_RATE
from tests.support.waiting import wait_until

MIN_TONE_AMPLITUDE = 0.02


def has_tone(samples, frequency_hz):
    """Tells whether any 50 ms of `samples` holds a tone of `frequency_hz`."""
    window_length = SAMPLE_RATE // 20
    windows = samples[: len(samples) // window_length * window_length].reshape(-1, window_length)
    weights = np.hanning(window_length)
    reference = np.exp(-2j * np.pi * frequency_hz * np.arange(window_length) / SAMPLE_RATE)
    amplitudes = 2 * np.abs(windows @ (weights * reference)) / weights.sum()
    return bool((amplitudes > MIN_TONE_AMPLITUDE).any())


async def wait_for_tone(listener, frequency_hz, *, without_hz=None):
    """Waits until `listener` hears `frequency_hz`, and at the same time not `without_hz`."""

    def is_tone_heard():
        samples = listener.get_recent_audio()
        return has_tone(samples, frequency_hz) and not (
            without_hz and has_tone(samples, without_hz)
        )

    await wait_until(is_tone_heard, f"a tone of {frequency_hz} Hz")


async def wait_for_tone_to_end(listener, frequency_hz):
    await wait_until(
        lambda: not has_tone(listener.get_recent_audio(), frequency_hz),
        f"the tone of {frequency_hz} Hz to end",
    )


async def wait_for_packets(phone_server, channel_id, packet_count):
    """Waits until a leg has sent `packet_count` more packets, of 20 ms each."""
    expected_count = await phone_server.get_received_packet_count(channel_id) + packet_count

    async def has_enough_packets():
        return await phone_server.get_received_packet_count(channel_id) >= expected_count

    await wait_until(has_enough_packets, f"{packet_count} packets")
