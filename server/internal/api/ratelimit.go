package api

import (
	"context"
	"crypto/sha256"
	"fmt"
	"math"
	"net/netip"
	"strconv"

	"github.com/gin-gonic/gin"
	"github.com/go-redis/redis_rate/v10"
)

// ipv6ClientPrefixBits is the size of the network that one subscriber controls.
const ipv6ClientPrefixBits = 64

// limitClient counts the request against its client's limit for this route.
func (h *handlers) limitClient(c *gin.Context) error {
	client := c.ClientIP()
	if address, err := netip.ParseAddr(client); err == nil && address.Unmap().Is6() {
		client = netip.PrefixFrom(address, ipv6ClientPrefixBits).Masked().String()
	}
	return h.limitRequests(c, client, h.config.ClientRequestsPerHour)
}

// limitRequests fails if subject exceeds perHour requests to this route, or if
// Redis does not respond.
func (h *handlers) limitRequests(c *gin.Context, subject string, perHour int) error {
	ctx, cancel := context.WithTimeout(c.Request.Context(), redisTimeout)
	defer cancel()
	key := fmt.Sprintf("%s:%s:%x", h.config.Backends.RedisKeyPrefix, c.FullPath(), sha256.Sum256([]byte(subject)))
	result, err := h.limiter.Allow(ctx, key, redis_rate.PerHour(perHour))
	if err != nil {
		return fmt.Errorf("%w: check rate limit: %w", errUnavailable, err)
	}
	if result.Allowed == 0 {
		c.Header("Retry-After", strconv.Itoa(int(math.Ceil(result.RetryAfter.Seconds()))))
		return errRateLimited
	}
	return nil
}
