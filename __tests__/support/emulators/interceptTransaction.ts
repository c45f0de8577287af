import { ConnectionError } from '@/api/cloudErrors';

/**
 * Lets the device's next Firestore transaction commit, and holds back its reply. `committed` resolves
 * at the commit; `deliverReply` and `loseReply` settle the device's call.
 */
export function interceptTransaction(device) {
  const { records } = device.connection;
  const { runTransaction } = records;
  const interception = {};
  interception.committed = new Promise(resolveCommitted => {
    records.runTransaction = async body => {
      records.runTransaction = runTransaction;
      const result = await runTransaction(body);
      return new Promise((resolve, reject) => {
        interception.deliverReply = () => resolve(result);
        interception.loseReply = () => reject(new ConnectionError());
        resolveCommitted();
      });
    };
  });
  return interception;
}
