//go:build !purego

#include "go_asm.h"
#include "textflag.h"

// Each cell keeps its 16 sums in two registers. Y12 and Y13 hold one row of weights.
#define LOAD_BIAS(low, high) \
	VMOVUPS (DX), low; \
	VMOVUPS 32(DX), high

#define ACCUMULATE(value, low, high) \
	VBROADCASTSS value, Y14; \
	VFMADD231PS  Y12, Y14, low; \
	VFMADD231PS  Y13, Y14, high

#define STORE(low, high) \
	VMAXPS  Y14, low, low; \
	VMAXPS  Y14, high, high; \
	VMOVUPS low, (DI); \
	VMOVUPS high, 32(DI); \
	LEAQ    (DI)(R8*4), DI

// func computeTileAVX2(t *tile)
TEXT ·computeTileAVX2(SB), NOSPLIT, $0-8
	MOVQ t+0(FP), AX
	MOVQ tile_weights(AX), DX
	MOVQ tile_tapOffsets(AX), R9
	MOVQ (tile_tapOffsets+8)(AX), R10 // Remaining taps.
	MOVQ tile_inputStride(AX), R8
	LEAQ (R8)(R8*2), R11
	LOAD_BIAS(Y0, Y1)
	LOAD_BIAS(Y2, Y3)
	LOAD_BIAS(Y4, Y5)
	LOAD_BIAS(Y6, Y7)
	LOAD_BIAS(Y8, Y9)
	LOAD_BIAS(Y10, Y11)

tap:
	MOVQ tile_input(AX), SI
	MOVQ (R9), CX
	LEAQ (SI)(CX*4), SI  // Cell 0.
	LEAQ (SI)(R11*4), DI // Cell 3.
	MOVQ tile_depth(AX), CX

	PCALIGN $32
value:
	ADDQ    $64, DX
	VMOVUPS (DX), Y12
	VMOVUPS 32(DX), Y13
	ACCUMULATE((SI), Y0, Y1)
	ACCUMULATE((SI)(R8*4), Y2, Y3)
	ACCUMULATE((SI)(R8*8), Y4, Y5)
	ACCUMULATE((DI), Y6, Y7)
	ACCUMULATE((DI)(R8*4), Y8, Y9)
	ACCUMULATE((DI)(R8*8), Y10, Y11)
	ADDQ    $4, SI
	ADDQ    $4, DI
	DECQ    CX
	JNZ     value

	ADDQ $8, R9
	DECQ R10
	JNZ  tap

	MOVQ         tile_output(AX), DI
	MOVQ         tile_outputStride(AX), R8
	VBROADCASTSS tile_minimum(AX), Y14
	STORE(Y0, Y1)
	STORE(Y2, Y3)
	STORE(Y4, Y5)
	STORE(Y6, Y7)
	STORE(Y8, Y9)
	STORE(Y10, Y11)
	VZEROUPPER
	RET

// func addClampedAVX2(sums, addends []float32, minimum float32)
TEXT ·addClampedAVX2(SB), NOSPLIT, $0-52
	MOVQ         sums_base+0(FP), DI
	MOVQ         sums_len+8(FP), CX
	MOVQ         addends_base+24(FP), SI
	VBROADCASTSS minimum+48(FP), Y1

vector:
	VMOVUPS (DI), Y0
	VADDPS  (SI), Y0, Y0
	VMAXPS  Y1, Y0, Y0
	VMOVUPS Y0, (DI)
	ADDQ    $32, SI
	ADDQ    $32, DI
	SUBQ    $8, CX
	JNZ     vector

	VZEROUPPER
	RET
