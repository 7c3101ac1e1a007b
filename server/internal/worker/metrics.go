package worker

import (
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/promauto"
)

var (
	conversionDuration = promauto.NewHistogramVec(prometheus.HistogramOpts{
		Name:    "fermata_conversion_duration_seconds",
		Help:    "Duration of conversion attempts by source type and outcome.",
		Buckets: prometheus.ExponentialBuckets(0.5, 2, 11),
	}, []string{"source_type", "outcome"})

	oldestWaitingAge = promauto.NewGauge(prometheus.GaugeOpts{
		Name: "fermata_oldest_waiting_file_age_seconds",
		Help: "Age of the oldest file that waits for a worker, or 0.",
	})
)
