import '../support/testStack.js';
import { objectsStandIn } from '../../dev/backend/objects.js';
import { stack } from '../../dev/stack/current.js';
import { testObjectStoreContract } from '../support/objectStoreContract.js';

testObjectStoreContract(objectsStandIn(), stack.urls.web);
