.device {
  width: 240px;
  margin: 8px auto 28px;
  padding: 14px 14px 0;
  border-radius: 32px;
  background: linear-gradient(160deg, #2b3644, #090c12 45%);
  box-shadow: 0 0 0 1px #3a4656, 0 16px 32px rgb(10 20 40 / 30%);
}

.device.offline {
  filter: grayscale(1);
  opacity: 0.5;
}

.screen {
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: 4px;
  height: 280px;
  overflow: hidden;
  border-radius: 20px;
  background: #000;
  color: #fff;
  font: 20px/1.2 Geist-SemiBold;
  font-variant-numeric: tabular-nums;
  text-align: center;
  overflow-wrap: anywhere;
}

.screen strong {
  font-size: 60px;
  font-weight: normal;
}

.screen strong.long {
  font-size: 32px;
}

.screen .detail {
  color: #b8c4d2;
  font: 15px/20px Geist-Regular;
}

.screen .marquee {
  align-self: flex-start;
  padding-left: 100%;
  white-space: pre;
  animation: marquee linear infinite;
}

@keyframes marquee {
  to {
    transform: translateX(-100%);
  }
}

.leds {
  display: flex;
  justify-content: center;
  gap: 14px;
  padding: 15px 0;
}

.leds span {
  width: 11px;
  height: 11px;
  border-radius: 50%;
  background: currentcolor;
  box-shadow: 0 0 0 1px rgb(255 255 255 / 12%), 0 0 12px 3px currentcolor;
}
