"""The network that src/domain/rhythm/tracking/meterNetwork.js runs."""

import torch
from torch import Tensor, nn
from torch.nn.functional import pad

EMBEDDING_SIZE = 24
CONTEXT_SIZE = 20
SIGNAL_COUNT = 4
SUMMARY_SIZE = 48
LEVEL_HIDDEN_SIZE = 24
GROUPING_HIDDEN_SIZE = 32
LEVEL_COUNT = 2
COMB_LAGS = (2, 3, 4, 6, 8, 12)
COMB_REACH = 4
BAR_LAGS = (1, 2, 3, 4, 6, 8, 9, 12)


def shift_pulses(values: Tensor, offset: int) -> Tensor:
    """Returns `values` (batch, pulse, channel) from `offset` pulses later, and 0 past the ends."""
    margin = abs(offset)
    start = margin + offset
    return pad(values, (0, 0, margin, margin))[:, start : start + values.shape[1]]


def apply_combs(signals: Tensor) -> Tensor:
    """Averages the other pulses at multiples of each lag. Returns (batch, pulse, lag, signal)."""
    batch_size, pulse_count, _ = signals.shape
    distances = (torch.arange(pulse_count)[:, None] - torch.arange(pulse_count)).abs()
    masks = [
        (distances % lag == 0) & (distances > 0) & (distances <= COMB_REACH * lag)
        for lag in COMB_LAGS
    ]
    sums = torch.cat(masks).float() @ signals.transpose(0, 1).reshape(pulse_count, -1)
    return sums.view(-1, pulse_count, batch_size, SIGNAL_COUNT).permute(2, 1, 0, 3) / (
        2 * COMB_REACH
    )


def correlate_pulses(values: Tensor, lags: tuple[int, ...]) -> Tensor:
    return torch.cat([(values * shift_pulses(values, lag)).mean(dim=1) for lag in lags], dim=1)


class MeterNetwork(nn.Module):
    """Finds periodic signals in a sequence of pulses, and from them downbeats and a grouping."""

    def __init__(self, feature_count: int, grouping_count: int) -> None:
        super().__init__()
        comb_size = len(COMB_LAGS) * SIGNAL_COUNT
        mean_size = feature_count + EMBEDDING_SIZE + CONTEXT_SIZE
        self.embedding = nn.Linear(feature_count, EMBEDDING_SIZE)
        self.context = nn.Linear(3 * EMBEDDING_SIZE, CONTEXT_SIZE)
        self.signals = nn.Linear(CONTEXT_SIZE, SIGNAL_COUNT)
        self.summary = nn.Linear(mean_size + comb_size + 2 * SIGNAL_COUNT, SUMMARY_SIZE)
        self.gates = nn.Linear(SUMMARY_SIZE, comb_size)
        self.offsets = nn.Linear(SUMMARY_SIZE, LEVEL_HIDDEN_SIZE)
        self.level_hidden = nn.Linear(CONTEXT_SIZE + comb_size, LEVEL_HIDDEN_SIZE)
        self.levels = nn.Linear(LEVEL_HIDDEN_SIZE, LEVEL_COUNT)
        self.grouping_hidden = nn.Linear(
            SUMMARY_SIZE + LEVEL_HIDDEN_SIZE + len(BAR_LAGS), GROUPING_HIDDEN_SIZE
        )
        self.groupings = nn.Linear(GROUPING_HIDDEN_SIZE, grouping_count)
        # Not part of forward: a fast estimate of the downbeat logit, for long performances.
        self.estimate = nn.Linear(feature_count, 1)

    def forward(self, features: Tensor) -> tuple[Tensor, Tensor]:
        """Maps `features` (batch, pulse, feature) to the logits of levels and of groupings."""
        embeddings = self.embedding(features).relu()
        neighbours = [shift_pulses(embeddings, -1), embeddings, shift_pulses(embeddings, 1)]
        contexts = self.context(torch.cat(neighbours, dim=2)).relu()
        signals = self.signals(contexts)
        signals = signals - signals.mean(dim=1, keepdim=True)
        combs = apply_combs(signals)

        means = [values.mean(dim=1) for values in (features, embeddings, contexts)]
        periodicity = (combs * signals[:, :, None]).mean(dim=1).flatten(1)
        statistics = [*means, periodicity, correlate_pulses(signals, (0, 1))]
        summary = self.summary(torch.cat(statistics, dim=1)).relu()

        gated_combs = combs.flatten(2) * 2 * self.gates(summary).sigmoid()[:, None]
        states = self.level_hidden(torch.cat([contexts, gated_combs], dim=2))
        states = (states + self.offsets(summary)[:, None]).relu()
        level_logits = self.levels(states)

        downbeats = level_logits[:, :, :1].sigmoid()
        recurrence = 3 * correlate_pulses(downbeats, BAR_LAGS) / (downbeats.mean(dim=1) + 0.01)
        hidden = self.grouping_hidden(torch.cat([summary, states.mean(dim=1), recurrence], dim=1))
        return level_logits, self.groupings(hidden.relu())
